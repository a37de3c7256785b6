import {householdActions} from '../../src/store/slices/householdSlice';
import {resumeApp} from '../../src/store/thunks/lifecycleThunks';
import {createHousehold} from '../support/factories';
import {
  createSubscribedStore,
  dispatchAndFlush,
  launchSubscribedStore,
  mapIdsToTimes,
  recordSchedulingCalls,
} from '../support/notificationStore';
import {createTestServices, flushPromises} from '../support/testStore';

const {settingsUpdated} = householdActions;
const rejectCall = () => Promise.reject(new Error('Native failure'));
const hangCall = () => new Promise(() => {});
const FAILURE_CASES = [
  ['rejected', rejectCall],
  ['unresolved', hangCall],
];

const launchWithFailingReminder = async implementation => {
  const services = await createTestServices({household: createHousehold()});
  jest
    .spyOn(services.notifier, 'scheduleDaily')
    .mockImplementation(implementation);
  await launchSubscribedStore(services);
  return services;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(FAILURE_CASES)(
  'a call that is %s does not delay the other notifications',
  async (_, implementation) => {
    const {notifier} = await launchWithFailingReminder(implementation);

    expect(notifier.listPending()).toMatchObject([
      {id: 'full-change:upstairs'},
    ]);
  },
);

test.each(FAILURE_CASES)(
  'a call that is %s is logged',
  async (_, implementation) => {
    const {logger} = await launchWithFailingReminder(implementation);

    await jest.advanceTimersByTimeAsync(5000);

    expect(logger.getEntries()[0].message).toBe(
      'Failed to call notifier.scheduleDaily',
    );
  },
);

test('a failed call is retried on the next launch', async () => {
  const services = await launchWithFailingReminder(rejectCall);
  services.notifier.scheduleDaily.mockRestore();

  await launchSubscribedStore(services);

  expect(services.notifier.listPending()[0].id).toBe('reminder');
});

test('a rebuild waits for the previous one', async () => {
  const {store, notifier} = await createSubscribedStore();
  const {scheduleDaily} = notifier;
  jest
    .spyOn(notifier, 'scheduleDaily')
    .mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return scheduleDaily(...args);
    });

  await dispatchAndFlush(store, settingsUpdated({reminderTime: '20:00'}));
  await dispatchAndFlush(store, settingsUpdated({reminderTime: '21:00'}));
  await jest.advanceTimersByTimeAsync(1000);
  await flushPromises();

  expect(mapIdsToTimes(notifier.listPending())).toMatchObject({
    reminder: '2027-01-09T21:00',
  });
});

test('a change takes effect when the pending list cannot be read', async () => {
  const {store, notifier} = await createSubscribedStore();
  jest.spyOn(notifier, 'getPending').mockImplementation(rejectCall);

  await dispatchAndFlush(store, settingsUpdated({reminderEnabled: false}));

  expect(notifier.listPending()).toMatchObject([{id: 'full-change:upstairs'}]);
});

test('a delivery adds nothing when the pending list cannot be read', async () => {
  const pausePeriods = [{startDate: '2027-01-09', endDate: '2027-01-10'}];
  const {notifier, clock} = await createSubscribedStore({
    household: createHousehold({pausePeriods}),
  });
  jest.spyOn(notifier, 'getPending').mockImplementation(rejectCall);
  const calls = recordSchedulingCalls(notifier);
  clock.setTime('2027-01-10T19:00');

  await notifier.deliverDue();

  expect(calls).toEqual([]);
});

test('with unreadable storage nothing is cancelled or scheduled', async () => {
  const {services, notifier, clock} = await createSubscribedStore();
  jest.spyOn(services.keyValueStore, 'getItem').mockImplementation(rejectCall);
  const calls = recordSchedulingCalls(notifier);

  const store = await launchSubscribedStore(services);
  clock.setTime('2027-01-09T19:00');
  await notifier.deliverDue();
  setTimeZone('America/New_York');
  await dispatchAndFlush(store, resumeApp());

  expect(calls).toEqual([]);
  expect(notifier.listDisplayed()).toHaveLength(1);
});
