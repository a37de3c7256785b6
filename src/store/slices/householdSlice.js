import {createSlice, original} from '@reduxjs/toolkit';
import {
  addBox,
  archiveBox,
  deleteBox,
  unarchiveBox,
  updateBox,
} from '../../domain/boxes';
import {
  addCareEvents,
  deleteCareEvent,
  moveCareEvent,
} from '../../domain/careEvents';
import {deleteCatRecord, upsertCatRecord} from '../../domain/catRecords';
import {deleteCat, upsertCat} from '../../domain/cats';
import {EMPTY_HOUSEHOLD, updateSettings} from '../../domain/household';
import {
  deletePausePeriod,
  endPausePeriod,
  savePausePeriod,
} from '../../domain/pausePeriods';

// Domain functions get the plain state, because reading years of events through
// an Immer draft creates a proxy for each of them. Immer also traverses a result,
// unless it is frozen.
const createReducerFrom = updateHousehold => (draft, action) =>
  Object.freeze(updateHousehold(original(draft), action.payload));

const completeOnboarding = (household, {box, reminderTime}) =>
  updateSettings(addBox(household, box), {onboarded: true, reminderTime});

const addHouseholdScoop = (household, events) =>
  updateSettings(addCareEvents(household, events), {
    lastRewardDate: events[0].localDate,
  });

export const householdSlice = createSlice({
  name: 'household',
  initialState: EMPTY_HOUSEHOLD,
  reducers: {
    onboardingCompleted: createReducerFrom(completeOnboarding),
    settingsUpdated: createReducerFrom(updateSettings),
    boxAdded: createReducerFrom(addBox),
    boxUpdated: createReducerFrom(updateBox),
    boxArchived: createReducerFrom(archiveBox),
    boxUnarchived: createReducerFrom(unarchiveBox),
    boxDeleted: createReducerFrom(deleteBox),
    householdScooped: createReducerFrom(addHouseholdScoop),
    careEventsAdded: createReducerFrom(addCareEvents),
    careEventMoved: createReducerFrom(moveCareEvent),
    careEventDeleted: createReducerFrom(deleteCareEvent),
    catSaved: createReducerFrom(upsertCat),
    catDeleted: createReducerFrom(deleteCat),
    catRecordSaved: createReducerFrom(upsertCatRecord),
    catRecordDeleted: createReducerFrom(deleteCatRecord),
    pausePeriodSaved: createReducerFrom(savePausePeriod),
    pausePeriodEnded: createReducerFrom(endPausePeriod),
    pausePeriodDeleted: createReducerFrom(deletePausePeriod),
    changeUndone: (_, {payload: previousHousehold}) => previousHousehold,
  },
});

export const householdActions = householdSlice.actions;
