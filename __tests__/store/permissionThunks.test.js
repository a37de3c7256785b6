import {selectPermissions} from '../../src/store/selectors';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {resumeApp} from '../../src/store/thunks/lifecycleThunks';
import {completeOnboarding} from '../../src/store/thunks/onboardingThunks';
import {
  openExactAlarmSettings,
  openNotificationSettings,
  refreshPermissions,
  requestNotificationPermission,
} from '../../src/store/thunks/permissionThunks';
import {createHousehold} from '../support/factories';
import {
  createSubscribedStore,
  dispatchAndFlush,
  launchSubscribedStore,
  recordSchedulingCalls,
} from '../support/notificationStore';
import {createTestServices, flushPromises} from '../support/testStore';

const WELCOME_FIELDS = {boxName: 'Box 1', reminderTime: '19:00'};

const launchWithPermission = async (status, household) => {
  const services = await createTestServices({household});
  services.notifier.setPermission(status);
  return {...services, store: await launchSubscribedStore(services)};
};

test('a launch reads both permissions', async () => {
  const {store} = await launchWithPermission('denied', createHousehold());

  expect(selectPermissions(store.getState())).toEqual({
    notifications: 'denied',
    exactAlarms: 'granted',
  });
});

test('nothing is scheduled before onboarding', async () => {
  const {notifier} = await launchWithPermission('granted');

  expect(notifier.listPending()).toEqual([]);
});

test('allowing the first prompt schedules the notifications', async () => {
  const {store, notifier} = await launchWithPermission('undetermined');

  await dispatchAndFlush(store, completeOnboarding(WELCOME_FIELDS));

  expect(notifier.listPending()).toHaveLength(2);
});

test('the status stays null while the first prompt is open', async () => {
  const {store, notifier} = await launchWithPermission('denied');
  jest
    .spyOn(notifier, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));

  store.dispatch(completeOnboarding(WELCOME_FIELDS));
  await flushPromises();

  expect(selectPermissions(store.getState()).notifications).toBeNull();
});

test('declining the first prompt sets the status to denied', async () => {
  const {store} = await launchWithPermission('denied');

  await dispatchAndFlush(store, completeOnboarding(WELCOME_FIELDS));

  expect(selectPermissions(store.getState()).notifications).toBe('denied');
});

test('a resume after allowing notifications in the system settings schedules them', async () => {
  const {store, notifier} = await launchWithPermission(
    'denied',
    createHousehold(),
  );

  notifier.setPermission('granted');
  await dispatchAndFlush(store, resumeApp());

  expect(notifier.listPending()).toHaveLength(2);
});

test('a scoop makes no scheduling call while the permission is denied', async () => {
  const {store, notifier} = await launchWithPermission(
    'denied',
    createHousehold(),
  );
  const calls = recordSchedulingCalls(notifier);

  await dispatchAndFlush(store, scoopHousehold());

  expect(calls).toEqual([]);
});

test('a change of the exact alarm permission sets every notification again', async () => {
  const {store, notifier} = await createSubscribedStore();
  const calls = recordSchedulingCalls(notifier);

  notifier.setExactAlarmPermission('denied');
  await dispatchAndFlush(store, resumeApp());

  expect(calls).toEqual(['cancelAll', 'scheduleDaily', 'scheduleOnce']);
});

test.each([
  ['getPermissionStatus', refreshPermissions],
  ['requestPermission', requestNotificationPermission],
  ['openNotificationSettings', openNotificationSettings],
  ['openExactAlarmSettings', openExactAlarmSettings],
])(
  'a rejection of notifier.%s is logged, not thrown',
  async (method, createThunk) => {
    const {store, notifier, logger} = await createSubscribedStore();
    const error = new Error('Native failure');
    jest.spyOn(notifier, method).mockRejectedValue(error);

    await store.dispatch(createThunk());

    expect(logger.getEntries()).toMatchObject([{error}]);
  },
);
