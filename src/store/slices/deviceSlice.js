import {createSlice} from '@reduxjs/toolkit';

// Stored values that describe this phone and stay out of backups.
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isReminderCardDismissed: false,
    isExactAlarmOfferDismissed: false,
    lastBackupDate: null,
  },
  reducers: {
    reminderCardDismissed: state => {
      state.isReminderCardDismissed = true;
    },
    exactAlarmOfferDismissed: state => {
      state.isExactAlarmOfferDismissed = true;
    },
    backupSaved: (state, {payload: date}) => {
      state.lastBackupDate = date;
    },
  },
});

export const {reminderCardDismissed, exactAlarmOfferDismissed, backupSaved} =
  deviceSlice.actions;
