import {createSlice} from '@reduxjs/toolkit';
import {DAY_MS, toIsoString} from '../../utils/localDate';
import {clockSynced} from './sessionSlice';

const RETENTION_MS = 7 * DAY_MS;

export const usageEventsSlice = createSlice({
  name: 'usageEvents',
  initialState: [],
  reducers: {
    usageRecorded: (state, {payload: {name, at}}) => {
      state.push({name, at});
    },
    usageCleared: () => [],
  },
  extraReducers: builder =>
    builder.addCase(clockSynced, (state, {payload: {now}}) => {
      const oldestAt = toIsoString(now - RETENTION_MS);
      const isRetained = event => event.at >= oldestAt;
      return state.every(isRetained) ? state : state.filter(isRetained);
    }),
});

export const {usageRecorded, usageCleared} = usageEventsSlice.actions;
