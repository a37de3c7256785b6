// In these tests the clock passes a notification's time without a delivery, as
// it does with an inexact alarm.
import {householdActions} from '../../src/store/slices/householdSlice';
import {logBoxCare, scoopHousehold} from '../../src/store/thunks/careThunks';
import {launchApp, resumeApp} from '../../src/store/thunks/lifecycleThunks';
import {createHousehold} from '../support/factories';
import {
  createStaggeredBoxes,
  createSubscribedStore,
  dispatchAndFlush,
} from '../support/notificationStore';

const REMINDER = {content: {title: 'Time for a little scoop'}};
const awayPeriodSaved = householdActions.pausePeriodSaved({
  period: {startDate: '2027-01-10', endDate: '2027-01-13'},
});
const REBUILD_CASES = [
  ['a launch', launchApp()],
  ['a resume', resumeApp()],
  ['a scoop', scoopHousehold()],
  ['a new away period', awayPeriodSaved],
];

const dispatchAt = ({store, clock}, localTime, action) => {
  clock.setTime(localTime);
  return dispatchAndFlush(store, action);
};

const deliverAt = ({notifier, clock}, localTime) => {
  clock.setTime(localTime);
  return notifier.deliverDue();
};

test.each(REBUILD_CASES)('a late reminder survives %s', async (_, action) => {
  const app = await createSubscribedStore();

  await dispatchAt(app, '2027-01-09T19:20', action);

  expect(await deliverAt(app, '2027-01-09T19:21')).toMatchObject([REMINDER]);
});

test.each(REBUILD_CASES)('a late prompt survives %s', async (_, action) => {
  const app = await createSubscribedStore({now: '2027-01-15T08:00'});

  await dispatchAt(app, '2027-01-15T10:20', action);

  expect(await deliverAt(app, '2027-01-15T10:21')).toMatchObject([
    {id: 'full-change:upstairs'},
  ]);
});

test.each(REBUILD_CASES)(
  'a reissued reminder survives %s',
  async (_, action) => {
    const app = await createSubscribedStore();
    await dispatchAt(app, '2027-01-09T19:20', launchApp());

    await dispatchAt(app, '2027-01-09T19:20:05', action);

    expect(await deliverAt(app, '2027-01-09T19:21')).toMatchObject([REMINDER]);
  },
);

test('a late daily reminder does not repeat into a new away period', async () => {
  const app = await createSubscribedStore();

  await dispatchAt(app, '2027-01-09T19:20', awayPeriodSaved);
  await deliverAt(app, '2027-01-09T19:21');

  expect(await deliverAt(app, '2027-01-12T23:59')).toEqual([]);
});

test('a late reminder is dropped by a scoop when quietWhenFresh is on', async () => {
  const household = createHousehold({settings: {quietWhenFresh: true}});
  const app = await createSubscribedStore({household});

  await dispatchAt(app, '2027-01-09T19:20', scoopHousehold());

  expect(await deliverAt(app, '2027-01-09T23:59')).toEqual([]);
});

test('a late prompt is dropped by its full change', async () => {
  const app = await createSubscribedStore({now: '2027-01-15T08:00'});
  const action = logBoxCare({boxId: 'upstairs', type: 'full_change'});

  await dispatchAt(app, '2027-01-15T10:20', action);

  expect(await deliverAt(app, '2027-01-15T12:00')).toEqual([]);
});

test('a reminder that is two hours late is dropped by a rebuild', async () => {
  const app = await createSubscribedStore();

  await dispatchAt(app, '2027-01-09T21:00', resumeApp());

  expect(await deliverAt(app, '2027-01-09T23:59')).toEqual([]);
});

test.each(REBUILD_CASES)(
  'late notifications count towards the pending limit in %s',
  async (_, action) => {
    const app = await createSubscribedStore({
      now: '2027-01-14T08:00',
      household: createHousehold({boxes: createStaggeredBoxes(80)}),
    });

    await dispatchAt(app, '2027-01-14T10:20', action);

    expect(app.notifier.listPending()).toHaveLength(50);
    expect(app.logger.getEntries()).toEqual([]);
  },
);
