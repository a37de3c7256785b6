import {createSlice} from '@reduxjs/toolkit';

// Holds the destination of a tapped notification until the navigator is
// mounted: {boxId} for a box, {catId} for a cat and {} for Home.
export const navigationRequestSlice = createSlice({
  name: 'navigationRequest',
  initialState: null,
  reducers: {
    navigationRequested: (_, action) => action.payload,
    navigationCompleted: () => null,
  },
});

export const {navigationRequested, navigationCompleted} =
  navigationRequestSlice.actions;
