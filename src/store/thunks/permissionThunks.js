import {selectIsOnboarded} from '../selectors';
import {permissionsRead} from '../slices/permissionsSlice';

const logRejection = (message, thunk) => async (dispatch, getState, extra) => {
  try {
    await thunk(dispatch, getState, extra);
  } catch (error) {
    extra.logger.logError(message, error);
  }
};

// Android reports a permission that was never requested as denied, so nothing
// is read until onboarding has requested it.
export const refreshPermissions = () =>
  logRejection(
    'Failed to read the notification permissions',
    async (dispatch, getState, {notifier}) => {
      if (!selectIsOnboarded(getState())) {
        return;
      }
      const [notifications, exactAlarms] = await Promise.all([
        notifier.getPermissionStatus(),
        notifier.getExactAlarmStatus(),
      ]);
      dispatch(permissionsRead({notifications, exactAlarms}));
    },
  );

export const requestNotificationPermission = () =>
  logRejection(
    'Failed to request the notification permission',
    async (dispatch, getState, {notifier}) => {
      const notifications = await notifier.requestPermission();
      const exactAlarms = await notifier.getExactAlarmStatus();
      dispatch(permissionsRead({notifications, exactAlarms}));
    },
  );

export const openNotificationSettings = () =>
  logRejection(
    'Failed to open the notification settings',
    (dispatch, getState, {notifier}) => notifier.openNotificationSettings(),
  );

export const openExactAlarmSettings = () =>
  logRejection(
    'Failed to open the exact alarm settings',
    (dispatch, getState, {notifier}) => notifier.openExactAlarmSettings(),
  );
