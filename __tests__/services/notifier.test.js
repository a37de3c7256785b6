import {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native/jest-mock';
import {Linking} from 'react-native';
import {createNotifeePhone} from '../support/notifeePhone';

const content = {
  title: 'Title',
  body: 'Body',
  target: {},
  action: {id: 'scoop', title: 'Scooped'},
};
const date = new Date('2027-01-15T10:00Z');

const createAndroidPhone = () => createNotifeePhone({platform: 'android'});
const createIosPhone = now => createNotifeePhone({platform: 'ios', now});

const getLastRequest = notifee => {
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
};

test('scheduleDaily uses a repeating exact alarm allowed while idle on Android', async () => {
  const {notifier, notifee} = await createAndroidPhone();

  await notifier.scheduleDaily('daily', '19:00', content);

  expect(getLastRequest(notifee).trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse('2027-01-09T19:00Z'),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
  });
});

test('scheduleOnce uses an inexact alarm allowed while idle when exact alarms are denied', async () => {
  const {notifier, notifee, system} = await createAndroidPhone();
  system.settings.alarm = 0;

  await notifier.scheduleOnce('once', date, content);

  expect(getLastRequest(notifee).trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: date.getTime(),
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('scheduleDaily starts tomorrow when the time is not in the future', async () => {
  const {notifier, notifee} = await createIosPhone('2027-01-09T19:00Z');

  await notifier.scheduleDaily('daily', '19:00', content);

  expect(getLastRequest(notifee).trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse('2027-01-10T19:00Z'),
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('scheduleDaily on iOS avoids a date whose clock change skips the time', async () => {
  const {notifier, notifee} = await createIosPhone('2027-03-27T12:00Z');

  await notifier.scheduleDaily('daily', '01:30', content);

  expect(getLastRequest(notifee).trigger.timestamp).toBe(
    Date.parse('2027-03-29T01:30+01:00'),
  );
});

test('an Android notification has a channel, an icon and an action that opens no activity', async () => {
  const {notifier, notifee} = await createAndroidPhone();

  await notifier.scheduleOnce('once', date, content);

  expect(getLastRequest(notifee).notification.android).toEqual({
    channelId: 'reminders',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
    actions: [{title: 'Scooped', pressAction: {id: 'scoop'}}],
  });
});

test('an iOS notification refers to a registered category with its action', async () => {
  const {notifier, notifee} = await createIosPhone();

  await notifier.scheduleOnce('once', date, content);

  const [categories] = notifee.setNotificationCategories.mock.lastCall;
  expect(categories).toContainEqual({
    id: getLastRequest(notifee).notification.ios.categoryId,
    actions: [{id: 'scoop', title: 'Scooped'}],
  });
});

test('scheduling resolves to false when the permission is denied', async () => {
  const {notifier, system} = await createAndroidPhone();
  system.settings.authorizationStatus = 0;

  expect(await notifier.scheduleDaily('daily', '19:00', content)).toBe(false);
  expect(await notifier.scheduleOnce('once', date, content)).toBe(false);
  expect(system.listAlarms()).toEqual([]);
});

test.each(['cancel', 'cancelAll'])(
  'a notification scheduled right after %s is delivered',
  async method => {
    const {notifier, system} = await createAndroidPhone();
    await notifier.scheduleOnce('once', date, content);

    await notifier[method]('once');
    await notifier.scheduleOnce('once', date, content);

    expect(system.fireAlarm('once')).toMatchObject({body: 'Body'});
  },
);

test('cancel rejects when the id never leaves the pending list', async () => {
  const {notifier, notifee} = await createAndroidPhone();
  notifee.getTriggerNotificationIds.mockResolvedValue(['once']);

  await expect(notifier.cancel('once')).rejects.toThrow('Cancelling once');
});

test('cancelAll leaves displayed notifications', async () => {
  const {notifier, system, clock} = await createAndroidPhone();
  await notifier.scheduleDaily('daily', '19:00', content);
  system.fireAlarm('daily');

  await notifier.cancelAll();

  expect(await notifier.getPending()).toEqual([]);
  expect(await notifier.getDisplayed()).toEqual([
    {id: 'daily', deliveredAt: clock.now(), content},
  ]);
});

test('getDisplayed omits the group summary that Android adds', async () => {
  const {notifier, notifee} = await createAndroidPhone();
  notifee.getDisplayedNotifications.mockResolvedValue([
    {id: '0', date: '0', notification: {id: '0', android: {}}},
  ]);

  expect(await notifier.getDisplayed()).toEqual([]);
});

test('getPending returns content without HTML escapes', async () => {
  const {notifier} = await createAndroidPhone();
  const markupContent = {...content, body: '<b>Den</b> & co'};

  await notifier.scheduleOnce('once', date, markupContent);

  expect(await notifier.getPending()).toEqual([
    {id: 'once', fireAt: date.getTime(), repeat: false, content: markupContent},
  ]);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorizationStatus %i reads as %s', async (status, expectedStatus) => {
  const {notifier, system} = await createIosPhone();
  system.settings.authorizationStatus = status;

  expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
});

test('a blocked Android channel reads as denied', async () => {
  const {notifier, system} = await createAndroidPhone();
  system.settings.isChannelBlocked = true;

  expect(await notifier.getPermissionStatus()).toBe('denied');
});

test('the permission reads as undetermined while the prompt is open', async () => {
  const {notifier, notifee, system} = await createAndroidPhone();
  system.settings.authorizationStatus = 0;
  notifee.requestPermission.mockReturnValue(new Promise(() => {}));

  notifier.requestPermission();

  expect(await notifier.getPermissionStatus()).toBe('undetermined');
});

test('the permission reads as undetermined when the prompt opens during the read', async () => {
  const {notifier, notifee, system} = await createAndroidPhone();
  system.settings.authorizationStatus = 0;
  notifee.requestPermission.mockReturnValue(new Promise(() => {}));

  const statusPromise = notifier.getPermissionStatus();
  notifier.requestPermission();

  expect(await statusPromise).toBe('undetermined');
});

test('requestPermission resolves to the answer', async () => {
  const {notifier, notifee, system} = await createAndroidPhone();
  system.settings.authorizationStatus = 0;
  notifee.requestPermission.mockImplementation(async () => {
    system.settings.authorizationStatus = 1;
  });

  expect(await notifier.requestPermission()).toBe('granted');
});

test('openNotificationSettings opens the app settings on iOS', async () => {
  const {notifier} = await createIosPhone();

  await notifier.openNotificationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['openNotificationSettings', 'openNotificationSettings'],
  ['openExactAlarmSettings', 'openAlarmPermissionSettings'],
])('%s calls notifee.%s on Android', async (method, notifeeMethod) => {
  const {notifier, notifee} = await createAndroidPhone();

  await notifier[method]();

  expect(notifee[notifeeMethod]).toHaveBeenCalledTimes(1);
});
