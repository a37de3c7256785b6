import {v4 as createId} from 'uuid';
import {selectIsOnboarded} from '../selectors';
import {householdActions} from '../slices/householdSlice';
import {syncClock} from './lifecycleThunks';
import {requestNotificationPermission} from './permissionThunks';

export const completeOnboarding =
  ({boxName, reminderTime}) =>
  async (dispatch, getState) => {
    if (selectIsOnboarded(getState())) {
      return;
    }
    const {now} = dispatch(syncClock());
    const box = {id: createId(), fields: {name: boxName}, catIds: [], now};
    dispatch(householdActions.onboardingCompleted({box, reminderTime}));
    await dispatch(requestNotificationPermission());
  };
