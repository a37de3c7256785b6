import {v4 as createId} from 'uuid';
import {selectBoxById} from '../selectors';
import {toastShown} from '../slices/feedbackSlice';
import {householdActions} from '../slices/householdSlice';
import {syncClock} from './lifecycleThunks';
import {applyUndoableChange} from './undoThunks';

// Adds a box when id is undefined.
export const saveBox =
  ({id, catIds, ...fields}) =>
  dispatch => {
    const {now} = dispatch(syncClock());
    dispatch(
      id === undefined
        ? householdActions.boxAdded({id: createId(), fields, catIds, now})
        : householdActions.boxUpdated({id, fields, catIds, now}),
    );
  };

export const archiveBox = id => (dispatch, getState) => {
  const {today} = dispatch(syncClock());
  dispatch(
    applyUndoableChange(householdActions.boxArchived({id, today}), {
      message: `${selectBoxById(getState(), id).name} is archived.`,
    }),
  );
};

export const unarchiveBox = id => (dispatch, getState) => {
  const {today} = dispatch(syncClock());
  dispatch(
    applyUndoableChange(householdActions.boxUnarchived({id, today}), {
      message: `${selectBoxById(getState(), id).name} is back.`,
    }),
  );
};

export const deleteBox = id => (dispatch, getState) => {
  const {name} = selectBoxById(getState(), id);
  dispatch(householdActions.boxDeleted(id));
  dispatch(toastShown({message: `${name} is deleted.`}));
};
