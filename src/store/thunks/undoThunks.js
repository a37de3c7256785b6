import {selectCanUndo, selectHousehold, selectToast} from '../selectors';
import {rewardEnded, toastShown} from '../slices/feedbackSlice';
import {householdActions} from '../slices/householdSlice';

// Dispatches a household action and shows a toast that can undo it.
export const applyUndoableChange = (action, toast) => (dispatch, getState) => {
  const previousHousehold = selectHousehold(getState());
  dispatch(action);
  const nextHousehold = selectHousehold(getState());
  dispatch(toastShown({...toast, undo: {previousHousehold, nextHousehold}}));
};

export const undoLastChange = () => (dispatch, getState) => {
  if (!selectCanUndo(getState())) {
    return;
  }
  const {previousHousehold} = selectToast(getState()).undo;
  dispatch(householdActions.changeUndone(previousHousehold));
  dispatch(rewardEnded());
  dispatch(toastShown({message: 'Undone.'}));
};
