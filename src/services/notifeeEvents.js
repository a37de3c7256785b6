import {EventType} from '@notifee/react-native';
import {NOTIFICATION_EVENT} from '../domain/notifications';
import {MINUTE_MS} from '../utils/localDate';
import {
  DEFAULT_PRESS_ACTION_ID,
  hasContent,
  parseNotification,
} from './notifeePayloads';

const DUPLICATE_PRESS_WINDOW_MS = MINUTE_MS;

const EVENT_TYPES = {
  [EventType.DELIVERED]: NOTIFICATION_EVENT.delivery,
  [EventType.PRESS]: NOTIFICATION_EVENT.press,
  [EventType.ACTION_PRESS]: NOTIFICATION_EVENT.action,
};

// handleEvent receives {type, id, content, isBackground}. Android keeps a
// headless task alive until the promise that it returns settles.
export const subscribeToNotifee = async (
  {notifee, platform, clock},
  handleEvent,
) => {
  let lastPress = null;

  const isDuplicatePress = id =>
    lastPress?.id === id &&
    clock.now() - lastPress.at < DUPLICATE_PRESS_WINDOW_MS;

  const forwardEvent = async (event, {isBackground}) => {
    const type = EVENT_TYPES[event.type];
    const {notification} = event.detail;
    if (!type || !hasContent(notification)) {
      return;
    }
    if (type === NOTIFICATION_EVENT.press) {
      if (isDuplicatePress(notification.id)) {
        return;
      }
      lastPress = {id: notification.id, at: clock.now()};
    }
    await handleEvent({type, ...parseNotification(notification), isBackground});
  };

  notifee.onForegroundEvent(event =>
    forwardEvent(event, {isBackground: false}),
  );
  notifee.onBackgroundEvent(event => forwardEvent(event, {isBackground: true}));

  // iOS holds the press that started the app until JavaScript listens. Android
  // reports it as the initial notification, and sometimes as an event too.
  if (platform === 'android') {
    const detail = await notifee.getInitialNotification();
    // pressAction is missing when Recents replays an old launch intent.
    if (detail?.pressAction?.id === DEFAULT_PRESS_ACTION_ID) {
      await forwardEvent(
        {type: EventType.PRESS, detail},
        {isBackground: false},
      );
    }
  }
};
