import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {listActiveBoxes} from '../domain/boxes';
import {findNextFollowUpDate, listCatRecords} from '../domain/catRecords';
import {calculateHouseholdFill, sortBoxesByPriority} from '../domain/freshness';
import {findPeriodAt} from '../domain/periods';
import {calculateStreak} from '../domain/streak';
import {indexById} from '../utils/collections';
import {STORAGE_STATUS} from './slices/sessionSlice';

// The default memoizer keeps a result for every primitive argument, which would
// be one per clock tick.
const createSelector = createSelectorCreator(lruMemoize);

export const selectHousehold = state => state.household;
export const selectBoxes = state => state.household.boxes;
export const selectCats = state => state.household.cats;
export const selectSettings = state => state.household.settings;
export const selectPausePeriods = state => state.household.pausePeriods;
export const selectDevice = state => state.device;
export const selectPermissions = state => state.permissions;
export const selectNavigationRequest = state => state.navigationRequest;
export const selectNow = state => state.session.now;
export const selectToday = state => state.session.today;
export const selectLocale = state => state.session.locale;
export const selectStorageStatus = state => state.session.storageStatus;
export const selectHasSaveFailed = state => state.session.hasSaveFailed;
export const selectToast = state => state.feedback.toast;
export const selectIsRewardPlaying = state => state.feedback.isRewardPlaying;

export const selectIsStorageReady = state =>
  selectStorageStatus(state) === STORAGE_STATUS.ready;

export const selectIsOnboarded = state => selectSettings(state).onboarded;

export const selectBoxById = (state, id) =>
  indexById(selectBoxes(state)).get(id);

export const selectCatById = (state, id) =>
  indexById(selectCats(state)).get(id);

export const selectCatNotes = (state, catId) =>
  listCatRecords(state.household.healthNotes, catId);

export const selectCatVisits = (state, catId) =>
  listCatRecords(state.household.vetVisits, catId);

export const selectNextFollowUpDate = (state, catId) =>
  findNextFollowUpDate(state.household.vetVisits, catId, selectToday(state));

// Undo restores a whole earlier household, so any later change disables it.
export const selectCanUndo = state =>
  selectToast(state)?.undo?.nextHousehold === selectHousehold(state);

export const selectActiveBoxes = createSelector([selectBoxes], listActiveBoxes);

export const selectHasActiveBox = state => selectActiveBoxes(state).length > 0;

export const selectArchivedBoxes = createSelector([selectBoxes], boxes =>
  boxes.filter(box => box.archived),
);

export const selectFocusBox = createSelector(
  [selectBoxes, selectNow],
  (boxes, now) => sortBoxesByPriority(boxes, now)[0] ?? null,
);

export const selectHouseholdFill = createSelector(
  [selectBoxes, selectNow],
  calculateHouseholdFill,
);

export const selectStreak = createSelector(
  [selectHousehold, selectToday],
  calculateStreak,
);

export const selectCurrentPausePeriod = state =>
  findPeriodAt(selectPausePeriods(state), selectToday(state));

export const selectWeightFormat = createSelector(
  [
    state => selectSettings(state).weightUnit,
    state => selectLocale(state).decimalSeparator,
  ],
  (unit, decimalSeparator) => ({unit, decimalSeparator}),
);
