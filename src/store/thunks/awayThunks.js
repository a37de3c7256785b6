import {householdActions} from '../slices/householdSlice';
import {syncClock} from './lifecycleThunks';
import {applyUndoableChange} from './undoThunks';

export const saveAwayDays = (period, replacedStartDate) =>
  applyUndoableChange(
    householdActions.pausePeriodSaved({period, replacedStartDate}),
    {message: 'Away days saved.'},
  );

export const deleteAwayDays = startDate =>
  applyUndoableChange(householdActions.pausePeriodDeleted(startDate), {
    message: 'Away days deleted.',
  });

export const endAwayDays = () => dispatch => {
  const {today} = dispatch(syncClock());
  dispatch(
    applyUndoableChange(householdActions.pausePeriodEnded(today), {
      message: 'Welcome home.',
      icon: 'paw',
    }),
  );
};
