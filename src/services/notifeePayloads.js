// Converts between the app's notifications and Notifee's objects.
import {AlarmType, RepeatFrequency, TriggerType} from '@notifee/react-native';
import {
  FULL_CHANGE_ACTION,
  SCOOP_ACTION,
  calculateNextOccurrence,
} from '../domain/notifications';
import {toLocalTime} from '../utils/localDate';

export const DEFAULT_PRESS_ACTION_ID = 'default';

export const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  sound: 'default',
};

export const IOS_CATEGORIES = [SCOOP_ACTION, FULL_CHANGE_ACTION].map(
  action => ({id: action.id, actions: [action]}),
);

const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

const escapeHtml = text =>
  text.replace(/[&<>]/g, character => HTML_ENTITIES[character]);

// Android parses the title and the body as HTML.
const buildAndroidFields = ({title, body, action}) => ({
  title: escapeHtml(title),
  body: escapeHtml(body),
  android: {
    channelId: ANDROID_CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: {id: DEFAULT_PRESS_ACTION_ID},
    actions: action
      ? [{title: action.title, pressAction: {id: action.id}}]
      : [],
  },
});

const buildIosFields = ({title, body, action}) => ({
  title,
  body,
  ios: {sound: 'default', ...(action && {categoryId: action.id})},
});

// time is 'HH:mm' for a daily repeat and undefined otherwise.
export const buildNotification = ({id, time, content}, platform) => ({
  id,
  data: {content: JSON.stringify(content), ...(time && {time})},
  ...(platform === 'android'
    ? buildAndroidFields(content)
    : buildIosFields(content)),
});

// Without alarmManager Android uses WorkManager, which battery saver defers.
// With an exact type that is not permitted, Notifee resolves and sets no alarm.
export const buildTrigger = ({timestamp, time}, {platform, isExactAllowed}) => {
  const alarmType = isExactAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    ...(time && {repeatFrequency: RepeatFrequency.DAILY}),
    ...(platform === 'android' && {alarmManager: {type: alarmType}}),
  };
};

// iOS repeats the timestamp's local time and ignores its date, so the timestamp
// must not be on a day whose clock change skips time.
export const calculateDailyTimestamp = (time, {platform, now}) => {
  const timestamp = calculateNextOccurrence(time, now);
  return platform === 'ios' && toLocalTime(timestamp) !== time
    ? calculateNextOccurrence(time, timestamp)
    : timestamp;
};

// False for the group summary that Android adds to the displayed notifications.
export const hasContent = notification =>
  notification?.data?.content !== undefined;

export const parseNotification = ({id, data}) => ({
  id,
  content: JSON.parse(data.content),
});

// Both platforms keep a repeat's first timestamp. On Android the app replaces it
// after each delivery, so a past one means that the alarm has not fired.
export const parsePending = ({notification, trigger}, {platform, now}) => {
  const {time} = notification.data;
  const repeat = time !== undefined;
  return {
    ...parseNotification(notification),
    fireAt:
      repeat && platform === 'ios'
        ? calculateNextOccurrence(time, now)
        : trigger.timestamp,
    repeat,
  };
};

// date is a string on Android.
export const parseDisplayed = ({notification, date}) => ({
  ...parseNotification(notification),
  deliveredAt: Number(date),
});
