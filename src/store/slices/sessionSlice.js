import {createAction, createSlice} from '@reduxjs/toolkit';
import {toLocalDate} from '../../utils/localDate';

export const STORAGE_STATUS = {
  loading: 'loading',
  ready: 'ready',
  unreadable: 'unreadable',
  newerVersion: 'newerVersion',
};

// Dispatched once storage is ready and the screens are mounted. A headless
// start for a notification dispatches neither.
export const appLaunched = createAction('session/appLaunched');
export const appResumed = createAction('session/appResumed');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    now: null,
    today: null,
    locale: {timeZone: null, uses24HourClock: true, decimalSeparator: '.'},
    storageStatus: STORAGE_STATUS.loading,
    hasSaveFailed: false,
  },
  reducers: {
    clockSynced: (state, {payload: {now, locale}}) => {
      state.now = now;
      state.today = toLocalDate(now);
      Object.assign(state.locale, locale);
    },
    storageStatusChanged: (state, action) => {
      state.storageStatus = action.payload;
    },
    saveSettled: (state, {payload: {isSaved}}) => {
      state.hasSaveFailed = !isSaved;
    },
  },
});

export const {clockSynced, storageStatusChanged, saveSettled} =
  sessionSlice.actions;
