import {v4 as createId} from 'uuid';
import {ENTRY_TYPE_LABELS} from '../../domain/history';
import {selectCatById} from '../selectors';
import {toastShown} from '../slices/feedbackSlice';
import {householdActions} from '../slices/householdSlice';
import {syncClock} from './lifecycleThunks';
import {applyUndoableChange} from './undoThunks';

export const saveCat =
  ({id = createId(), boxIds, ...fields}) =>
  dispatch => {
    const {now} = dispatch(syncClock());
    dispatch(householdActions.catSaved({id, fields, boxIds, now}));
  };

export const deleteCat = id => (dispatch, getState) => {
  const {name} = selectCatById(getState(), id);
  dispatch(householdActions.catDeleted(id));
  dispatch(toastShown({message: `${name}’s records are deleted.`}));
};

// type is HEALTH_NOTE or VET_VISIT.
export const saveCatRecord = (type, {id = createId(), ...fields}) =>
  householdActions.catRecordSaved({type, record: {id, ...fields}});

export const deleteCatRecord = (type, id) =>
  applyUndoableChange(householdActions.catRecordDeleted({type, id}), {
    message: `${ENTRY_TYPE_LABELS[type]} deleted.`,
  });
