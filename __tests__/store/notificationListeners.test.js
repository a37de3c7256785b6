import {householdActions} from '../../src/store/slices/householdSlice';
import {archiveBox, saveBox} from '../../src/store/thunks/boxThunks';
import {
  logBoxCare,
  logEarlierCare,
  scoopHousehold,
} from '../../src/store/thunks/careThunks';
import {deleteCatRecord} from '../../src/store/thunks/catThunks';
import {resumeApp, syncClock} from '../../src/store/thunks/lifecycleThunks';
import {undoLastChange} from '../../src/store/thunks/undoThunks';
import {createCat, createHousehold, createVisit} from '../support/factories';
import {
  createSubscribedStore,
  dispatchAndFlush,
  launchSubscribedStore,
  mapIdsToTimes,
  recordSchedulingCalls,
} from '../support/notificationStore';

const {settingsUpdated} = householdActions;
const logFullChange = () =>
  logBoxCare({boxId: 'upstairs', type: 'full_change'});
const quietHousehold = createHousehold({
  cats: [createCat()],
  vetVisits: [createVisit({followUpDate: '2027-01-20'})],
  settings: {quietWhenFresh: true},
});

test('a launch replaces whatever was pending with the schedule', async () => {
  const {services, notifier} = await createSubscribedStore();
  await notifier.scheduleOnce('stale', new Date('2027-02-01'), {target: {}});

  await launchSubscribedStore(services);

  expect(mapIdsToTimes(notifier.listPending())).toEqual({
    reminder: '2027-01-09T19:00',
    'full-change:upstairs': '2027-01-15T10:00',
  });
});

test('a launch schedules each notification once', async () => {
  const {services, notifier} = await createSubscribedStore();
  const calls = recordSchedulingCalls(notifier);

  await launchSubscribedStore(services);

  expect(calls).toEqual(['cancelAll', 'scheduleDaily', 'scheduleOnce']);
});

test.each([
  ['a scoop', scoopHousehold()],
  ['a clock tick', syncClock()],
  ['a resume', resumeApp()],
  ['a weightUnit change', settingsUpdated({weightUnit: 'lb'})],
])('%s makes no scheduling call', async (_, action) => {
  const {store, notifier, clock} = await createSubscribedStore();
  const calls = recordSchedulingCalls(notifier);
  clock.setTime('2027-01-09T18:01');

  await dispatchAndFlush(store, action);

  expect(calls).toEqual([]);
});

test('a scoop added for last Tuesday leaves the reminder for tonight', async () => {
  const {store, notifier} = await createSubscribedStore({
    household: quietHousehold,
  });
  const instant = Date.parse('2027-01-05T20:00Z');

  await dispatchAndFlush(
    store,
    logEarlierCare({type: 'scoop', boxIds: ['upstairs'], instant}),
  );

  expect(mapIdsToTimes(notifier.listPending())).toMatchObject({
    reminder: '2027-01-09T19:00',
  });
});

test.each([
  [
    'a reminderTime change',
    settingsUpdated({reminderTime: '21:00'}),
    {reminder: '2027-01-09T21:00'},
  ],
  [
    'a full change',
    logFullChange(),
    {'full-change:upstairs': '2027-01-23T10:00'},
  ],
  [
    'an interval edit',
    saveBox({id: 'upstairs', catIds: [], fullChangeIntervalDays: 20}),
    {'full-change:upstairs': '2027-01-21T10:00'},
  ],
])('%s moves its notification', async (_, action, expectedTimes) => {
  const {store, notifier} = await createSubscribedStore();

  await dispatchAndFlush(store, action);

  expect(mapIdsToTimes(notifier.listPending())).toMatchObject(expectedTimes);
});

test('renaming a box updates its pending prompt', async () => {
  const {store, notifier} = await createSubscribedStore();

  await dispatchAndFlush(
    store,
    saveBox({id: 'upstairs', catIds: [], name: 'Den'}),
  );

  expect(notifier.listPending()[1].content.body).toBe(
    'Den is ready for all-new litter.',
  );
});

test.each([
  ['a scoop that silenced tonight', scoopHousehold()],
  ['a full change', logFullChange()],
  ['an archive', archiveBox('upstairs')],
  ['a deleted visit', deleteCatRecord('vet_visit', 'visit')],
])('Undo of %s restores the pending notifications', async (_, action) => {
  const {store, notifier} = await createSubscribedStore({
    household: quietHousehold,
  });
  const initialPending = notifier.listPending();
  await dispatchAndFlush(store, action);
  expect(notifier.listPending()).not.toEqual(initialPending);

  await dispatchAndFlush(store, undoLastChange());

  expect(notifier.listPending()).toEqual(initialPending);
});

test('a resume returns to the daily repeat once no day is skipped', async () => {
  const {store, notifier, clock} = await createSubscribedStore({
    household: quietHousehold,
  });
  await dispatchAndFlush(store, scoopHousehold());

  clock.setTime('2027-01-10T08:00');
  await dispatchAndFlush(store, resumeApp());

  expect(notifier.listPending()).toMatchObject([
    {id: 'reminder', repeat: true},
    {id: 'full-change:upstairs'},
    {id: 'follow-up:miso:2027-01-20'},
  ]);
});

test('a resume extends the single reminders before a distant away period', async () => {
  const pausePeriods = [{startDate: '2027-06-01', endDate: '2027-06-08'}];
  const {store, notifier, clock} = await createSubscribedStore({
    household: createHousehold({pausePeriods}),
  });

  clock.setTime('2027-02-01T08:00');
  await dispatchAndFlush(store, resumeApp());

  expect(notifier.listPending()).toHaveLength(30);
  expect(notifier.listPending().at(-1).id).toBe('reminder:2027-03-02');
});
