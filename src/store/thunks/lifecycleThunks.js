import {selectIsStorageReady} from '../selectors';
import {appLaunched, appResumed, clockSynced} from '../slices/sessionSlice';

// Reads the time and the locale into the store, and returns {now, today}.
export const syncClock =
  () =>
  (dispatch, getState, {clock, deviceLocale}) => {
    dispatch(
      clockSynced({locale: deviceLocale.readLocale(), now: clock.now()}),
    );
    const {now, today} = getState().session;
    return {now, today};
  };

// Resolves to whether storage is ready.
export const loadState =
  () =>
  (dispatch, getState, {persistence}) =>
    persistence.loadState();

// Resolves to whether every change so far is stored.
export const saveState =
  () =>
  (dispatch, getState, {persistence}) =>
    persistence.saveState();

export const launchApp = () => async dispatch => {
  if (await dispatch(loadState())) {
    dispatch(syncClock());
    dispatch(appLaunched());
  }
};

export const resumeApp = () => (dispatch, getState) => {
  dispatch(syncClock());
  if (selectIsStorageReady(getState())) {
    dispatch(appResumed());
  }
};

// Replaces all stored data, then starts the app on it as after a launch.
// Rejects, with nothing changed, when the write fails.
export const replaceState =
  persistedState =>
  async (dispatch, getState, {persistence}) => {
    await persistence.replaceState(persistedState);
    await dispatch(launchApp());
  };
