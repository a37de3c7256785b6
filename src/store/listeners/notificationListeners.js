import {isAnyOf} from '@reduxjs/toolkit';
import {planReset, planTopUp, planUpdate} from '../../domain/notificationPlan';
import {
  selectHousehold,
  selectIsStorageReady,
  selectLocale,
  selectPermissions,
} from '../selectors';
import {appLaunched, appResumed, clockSynced} from '../slices/sessionSlice';
import {notificationDelivered} from '../thunks/notificationThunks';
import {refreshPermissions} from '../thunks/permissionThunks';
import {rebuildNotifications} from './notificationRebuild';

const selectTimeZone = state => selectLocale(state).timeZone;
const selectExactAlarms = state => selectPermissions(state).exactAlarms;

// Returns null when action needs no rebuild.
const choosePlanner = (action, state, previousState) => {
  // This excludes the load itself: a headless start is not a launch.
  if (!selectIsStorageReady(previousState)) {
    return null;
  }
  if (notificationDelivered.match(action)) {
    return input => planTopUp(input, action.payload);
  }
  const hasChanged = select => select(state) !== select(previousState);
  const hasAlarmTypeChanged =
    hasChanged(selectExactAlarms) && selectExactAlarms(previousState) !== null;
  if (
    appLaunched.match(action) ||
    hasChanged(selectTimeZone) ||
    hasAlarmTypeChanged
  ) {
    return planReset;
  }
  // A clock tick changes nothing in the household but its streak cache.
  const isEdit = hasChanged(selectHousehold) && !clockSynced.match(action);
  return isEdit || appResumed.match(action) || hasChanged(selectPermissions)
    ? planUpdate
    : null;
};

export const startNotificationListeners = startListening => {
  startListening({
    matcher: isAnyOf(appLaunched, appResumed),
    effect: (_, {dispatch}) => dispatch(refreshPermissions()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      choosePlanner(action, state, previousState) !== null,
    effect: (action, listenerApi) => {
      const {extra, getOriginalState, getState} = listenerApi;
      const createPlan = choosePlanner(action, getState(), getOriginalState());
      return extra.enqueueNotificationTask(() =>
        rebuildNotifications(createPlan, listenerApi),
      );
    },
  });
};
