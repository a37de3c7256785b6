import {createAction} from '@reduxjs/toolkit';
import {FULL_CHANGE} from '../../domain/careEvents';
import {NOTIFICATION_EVENT, isReminder} from '../../domain/notifications';
import {rewardEnded, toastDismissed} from '../slices/feedbackSlice';
import {navigationRequested} from '../slices/navigationRequestSlice';
import {logBoxCare, scoopHousehold} from './careThunks';
import {loadState, saveState, syncClock} from './lifecycleThunks';

// The payload is the notification's id.
export const notificationDelivered = createAction('notificationDelivered');

// An empty task finishes after every task that was queued before it.
const waitForQueuedTasks =
  () =>
  (dispatch, getState, {enqueueNotificationTask, enqueueWidgetTask}) =>
    Promise.allSettled([
      enqueueNotificationTask(() => {}),
      enqueueWidgetTask(() => {}),
    ]);

const logActionCare = event => async dispatch => {
  dispatch(
    isReminder(event)
      ? scoopHousehold()
      : logBoxCare({boxId: event.content.target.boxId, type: FULL_CHANGE}),
  );
  if (event.isBackground) {
    // Otherwise both would appear whenever the app is next opened.
    dispatch(toastDismissed());
    dispatch(rewardEnded());
  }
  // The process can end after this handler, so a failed write is retried now.
  if (!(await dispatch(saveState()))) {
    await dispatch(saveState());
  }
};

const handleNotificationEvent = event => async dispatch => {
  if (event.type === NOTIFICATION_EVENT.press) {
    dispatch(navigationRequested({...event.content.target}));
    return;
  }
  if (!(await dispatch(loadState()))) {
    return;
  }
  if (event.type === NOTIFICATION_EVENT.action) {
    await dispatch(logActionCare(event));
  } else {
    dispatch(syncClock());
    dispatch(notificationDelivered(event.id));
  }
  await dispatch(waitForQueuedTasks());
};

export const subscribeToNotificationEvents =
  () =>
  (dispatch, getState, {logger, notifier}) => {
    const logError = error =>
      logger.logError('Failed to handle a notification event', error);
    return notifier
      .subscribe(event =>
        dispatch(handleNotificationEvent(event)).catch(logError),
      )
      .catch(logError);
  };
