import {permissionsRead} from '../slices/permissionsSlice';

export const requestNotificationPermission =
  () =>
  async (dispatch, getState, {notifier}) => {
    const notifications = await notifier.requestPermission();
    dispatch(permissionsRead({notifications}));
  };

export const openNotificationSettings =
  () =>
  (dispatch, getState, {notifier}) =>
    notifier.openNotificationSettings();

export const openExactAlarmSettings =
  () =>
  (dispatch, getState, {notifier}) =>
    notifier.openExactAlarmSettings();
