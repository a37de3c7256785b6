import {createSlice} from '@reduxjs/toolkit';

// Each value is 'granted', 'denied', or null until the system has been queried.
// notifications is 'undetermined' while the user has not answered the prompt.
export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {notifications: null, exactAlarms: null},
  reducers: {
    permissionsRead: (state, action) => {
      Object.assign(state, action.payload);
    },
  },
});

export const {permissionsRead} = permissionsSlice.actions;
