import {combineSlices, createAction} from '@reduxjs/toolkit';
import {updateStreakCache} from '../domain/streak';
import {selectIsStorageReady} from './selectors';
import {deviceSlice} from './slices/deviceSlice';
import {feedbackSlice} from './slices/feedbackSlice';
import {householdSlice} from './slices/householdSlice';
import {navigationRequestSlice} from './slices/navigationRequestSlice';
import {permissionsSlice} from './slices/permissionsSlice';
import {sessionSlice} from './slices/sessionSlice';
import {usageEventsSlice} from './slices/usageEventsSlice';

export const INITIAL_PERSISTED_STATE = {
  household: householdSlice.getInitialState(),
  device: deviceSlice.getInitialState(),
  usageEvents: usageEventsSlice.getInitialState(),
};

export const persistedStateReplaced = createAction('persistedStateReplaced');

const reduceSlices = combineSlices(
  householdSlice,
  deviceSlice,
  usageEventsSlice,
  sessionSlice,
  feedbackSlice,
  permissionsSlice,
  navigationRequestSlice,
);

// The streak cache depends on two slices. Updating it here stores it in the
// same transaction as the change that it reflects.
const syncStreakCache = (state, previousState) => {
  const hasInputChanged =
    state.household !== previousState.household ||
    state.session.today !== previousState.session.today ||
    !selectIsStorageReady(previousState);
  if (!hasInputChanged) {
    return state;
  }
  const household = updateStreakCache(state.household, state.session.today);
  // Immer would otherwise traverse the history when a toast stores it for undo.
  return {...state, household: Object.freeze(household)};
};

export const rootReducer = (previousState, action) => {
  const state = persistedStateReplaced.match(action)
    ? {...previousState, ...action.payload}
    : reduceSlices(previousState, action);
  return selectIsStorageReady(state)
    ? syncStreakCache(state, previousState)
    : state;
};
