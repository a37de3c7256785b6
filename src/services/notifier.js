import {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import {PERMISSION_STATUS} from '../domain/notifications';
import {subscribeToNotifee} from './notifeeEvents';
import {
  ANDROID_CHANNEL,
  IOS_CATEGORIES,
  buildNotification,
  buildTrigger,
  calculateDailyTimestamp,
  hasContent,
  parseDisplayed,
  parsePending,
} from './notifeePayloads';

const MAX_POLL_COUNT = 200;

const STATUS_BY_AUTHORIZATION = {
  [AuthorizationStatus.NOT_DETERMINED]: PERMISSION_STATUS.undetermined,
  [AuthorizationStatus.DENIED]: PERMISSION_STATUS.denied,
  [AuthorizationStatus.AUTHORIZED]: PERMISSION_STATUS.granted,
  [AuthorizationStatus.PROVISIONAL]: PERMISSION_STATUS.granted,
};

// notifee is the default export of @notifee/react-native.
export const createNotifier = ({notifee, platform, clock}) => {
  let isPromptOpen = false;

  const getPermissionStatus = async () => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL.id);
    // Android reports denied until the user has answered the prompt, which can
    // open during the reads above.
    if (isPromptOpen && authorizationStatus === AuthorizationStatus.DENIED) {
      return PERMISSION_STATUS.undetermined;
    }
    return isChannelBlocked
      ? PERMISSION_STATUS.denied
      : STATUS_BY_AUTHORIZATION[authorizationStatus];
  };

  const requestPermission = async () => {
    isPromptOpen = true;
    try {
      await notifee.requestPermission({badge: false, carPlay: false});
    } finally {
      isPromptOpen = false;
    }
    return getPermissionStatus();
  };

  // Notifee reports android.alarm as enabled on iOS and before Android 12.
  const getExactAlarmStatus = async () => {
    const {android} = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.ENABLED
      ? PERMISSION_STATUS.granted
      : PERMISSION_STATUS.denied;
  };

  // On Android, create and cancel resolve before their database writes, which
  // can then run out of order. Each poll is a native round trip; a timer between
  // polls would pause in the background.
  const waitForPendingIds = async (isExpected, operation) => {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      if (isExpected(await notifee.getTriggerNotificationIds())) {
        return;
      }
    }
    throw new Error(`${operation} is incomplete after ${MAX_POLL_COUNT} polls`);
  };

  const scheduleNotification = async entry => {
    if ((await getPermissionStatus()) !== PERMISSION_STATUS.granted) {
      return false;
    }
    const isExactAllowed =
      (await getExactAlarmStatus()) === PERMISSION_STATUS.granted;
    // Both calls are idempotent, and each does nothing on the other platform.
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.setNotificationCategories(IOS_CATEGORIES);
    await notifee.createTriggerNotification(
      buildNotification(entry, platform),
      buildTrigger(entry, {platform, isExactAllowed}),
    );
    await waitForPendingIds(
      ids => ids.includes(entry.id),
      `Scheduling ${entry.id}`,
    );
    return true;
  };

  const scheduleDaily = (id, time, content) => {
    const now = clock.now();
    const timestamp = calculateDailyTimestamp(time, {platform, now});
    return scheduleNotification({id, timestamp, time, content});
  };

  const scheduleOnce = (id, date, content) =>
    scheduleNotification({id, timestamp: date.getTime(), content});

  const cancel = async id => {
    await notifee.cancelTriggerNotification(id);
    await waitForPendingIds(ids => !ids.includes(id), `Cancelling ${id}`);
  };

  // The ids are explicit because Notifee otherwise empties the whole table, and
  // with nothing pending, polling could not tell when that has happened.
  const cancelAll = async () => {
    const pendingIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(pendingIds);
    await waitForPendingIds(ids => ids.length === 0, 'cancelAll');
  };

  const getPending = async () =>
    (await notifee.getTriggerNotifications()).map(entry =>
      parsePending(entry, {platform, now: clock.now()}),
    );

  const getDisplayed = async () =>
    (await notifee.getDisplayedNotifications())
      .filter(({notification}) => hasContent(notification))
      .map(parseDisplayed);

  // Notifee's function does nothing on iOS.
  const openNotificationSettings = () =>
    platform === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();

  return {
    requestPermission,
    getPermissionStatus,
    getExactAlarmStatus,
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    scheduleDaily,
    scheduleOnce,
    cancel,
    cancelAll,
    dismiss: id => notifee.cancelDisplayedNotification(id),
    getPending,
    getDisplayed,
    subscribe: handleEvent =>
      subscribeToNotifee({notifee, platform, clock}, handleEvent),
  };
};
