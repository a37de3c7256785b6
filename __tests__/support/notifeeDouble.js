// A model of Notifee 9 and the system beneath it, written from Notifee's source.
// Arguments pass through Notifee's own validators.
import {
  AlarmType,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native/jest-mock';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {DAY_MS} from '../../src/utils/localDate';

const PENDING_LIMITS = {android: 50, ios: 64};
const READ_COUNT_BEFORE_DELETE = 3;
const HTML_CHARACTERS = {'&amp;': '&', '&lt;': '<', '&gt;': '>'};

const renderHtml = html =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, entity => HTML_CHARACTERS[entity]);

const validateTriggerAt = (trigger, now) => {
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(now);
  try {
    validateTrigger(trigger);
  } finally {
    dateNow.mockRestore();
  }
};

const isDaily = trigger => trigger.repeatFrequency === RepeatFrequency.DAILY;

// Android adds 24 hours. iOS matches the local time and ignores the date.
const calculateAlarmAt = ({trigger, hour, minute}, {platform, now}) => {
  if (!isDaily(trigger)) {
    return trigger.timestamp;
  }
  if (platform === 'android') {
    const dayCount = Math.floor((now - trigger.timestamp) / DAY_MS) + 1;
    return trigger.timestamp + Math.max(0, dayCount) * DAY_MS;
  }
  const date = new Date(now);
  if (date.setHours(hour, minute, 0, 0) <= now) {
    date.setDate(date.getDate() + 1);
  }
  return date.setHours(hour, minute, 0, 0);
};

export const createNotifeeDouble = ({platform, clock}) => {
  const isAndroid = platform === 'android';
  const rows = new Map();
  const alarms = new Map();
  const displayed = new Map();
  const channelIds = new Set();
  const handlers = {};
  const settings = {authorizationStatus: 1, alarm: 1, isChannelBlocked: false};
  let deferredDelete = {ids: [], readCount: 0};

  const runDeferredDelete = () => {
    deferredDelete.ids.forEach(id => rows.delete(id));
    deferredDelete = {ids: [], readCount: 0};
  };

  // Android resolves before it deletes the rows.
  const cancelTriggers = async ids => {
    ids.forEach(id => alarms.delete(id));
    deferredDelete.ids.push(...ids);
    if (!isAndroid) {
      runDeferredDelete();
    }
  };

  const setAlarm = row => {
    const isExact = row.trigger.alarmManager?.type >= AlarmType.SET_EXACT;
    if (!isExact || settings.alarm === 1) {
      const alarmAt = calculateAlarmAt(row, {platform, now: clock.now()});
      alarms.set(row.notification.id, alarmAt);
    }
  };

  const createTrigger = async (notification, trigger) => {
    validateNotification(notification);
    validateAndroidNotification(notification.android);
    validateTriggerAt(trigger, clock.now());
    const {id} = notification;
    if (!alarms.has(id) && alarms.size >= PENDING_LIMITS[platform]) {
      throw new Error(`Too many pending triggers to add ${id}`);
    }
    const date = new Date(trigger.timestamp);
    const time = {hour: date.getHours(), minute: date.getMinutes()};
    rows.set(id, {notification, trigger, ...time});
    setAlarm(rows.get(id));
  };

  // Returns what the user sees, or null when nothing is shown.
  const fireAlarm = id => {
    runDeferredDelete();
    alarms.delete(id);
    const row = rows.get(id);
    const notification = row?.notification;
    if (
      !row ||
      (isAndroid && !channelIds.has(notification.android.channelId))
    ) {
      return null;
    }
    if (isDaily(row.trigger)) {
      setAlarm(row);
    } else {
      rows.delete(id);
    }
    const at = clock.now();
    displayed.set(id, {id, notification, date: isAndroid ? String(at) : at});
    const body = isAndroid ? renderHtml(notification.body) : notification.body;
    return {id, at, body};
  };

  const notifee = {
    requestPermission: jest.fn(async () => {}),
    getNotificationSettings: async () => ({
      authorizationStatus: settings.authorizationStatus,
      android: {alarm: isAndroid ? settings.alarm : 1},
    }),
    isChannelBlocked: async () => isAndroid && settings.isChannelBlocked,
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    createChannel: async channel =>
      channelIds.add(validateAndroidChannel(channel).id),
    setNotificationCategories: jest.fn(async categories =>
      categories.forEach(validateIOSCategory),
    ),
    createTriggerNotification: jest.fn(createTrigger),
    cancelTriggerNotification: jest.fn(id => cancelTriggers([id])),
    cancelTriggerNotifications: jest.fn(cancelTriggers),
    cancelDisplayedNotification: async id => displayed.delete(id),
    getTriggerNotificationIds: jest.fn(async () => {
      deferredDelete.readCount += deferredDelete.ids.length > 0 ? 1 : 0;
      if (deferredDelete.readCount > READ_COUNT_BEFORE_DELETE) {
        runDeferredDelete();
      }
      return [...rows.keys()];
    }),
    getTriggerNotifications: async () => [...rows.values()],
    getDisplayedNotifications: jest.fn(async () => [...displayed.values()]),
    getInitialNotification: jest.fn(async () => null),
    onForegroundEvent: handler => {
      handlers.foreground = handler;
    },
    onBackgroundEvent: handler => {
      handlers.background = handler;
    },
  };

  const createEvent = (type, id, pressAction) => ({
    type,
    detail: {notification: displayed.get(id).notification, pressAction},
  });

  const system = {
    settings,
    handlers,
    fireAlarm,
    listAlarms: () =>
      [...alarms]
        .map(([id, at]) => ({id, at}))
        .sort((left, right) => left.at - right.at),
    // A force stop or a shutdown on Android. The rows stay.
    clearAlarms: () => alarms.clear(),
    // Notifee's boot receiver.
    restoreAlarms: () => rows.forEach(setAlarm),
    createDeliveryEvent: id => createEvent(EventType.DELIVERED, id),
    createPressEvent: id => createEvent(EventType.PRESS, id, {id: 'default'}),
    createActionEvent: (id, actionId) =>
      createEvent(EventType.ACTION_PRESS, id, {id: actionId}),
  };

  return {notifee, system};
};
