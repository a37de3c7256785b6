import {createSlice} from '@reduxjs/toolkit';

// toast is {message, icon, undo}. undo is {previousHousehold, nextHousehold}
// for a change that can be undone.
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: {toast: null, isRewardPlaying: false},
  reducers: {
    toastShown: (state, action) => {
      state.toast = action.payload;
    },
    toastDismissed: state => {
      state.toast = null;
    },
    rewardStarted: state => {
      state.isRewardPlaying = true;
    },
    rewardEnded: state => {
      state.isRewardPlaying = false;
    },
  },
});

export const {toastShown, toastDismissed, rewardStarted, rewardEnded} =
  feedbackSlice.actions;
