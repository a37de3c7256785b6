import {toIsoString} from '../../utils/localDate';
import {selectSettings} from '../selectors';
import {householdSlice} from '../slices/householdSlice';
import {appLaunched} from '../slices/sessionSlice';
import {usageCleared, usageRecorded} from '../slices/usageEventsSlice';

const isUsageAction = action =>
  appLaunched.match(action) ||
  action.type.startsWith(`${householdSlice.name}/`);

export const startUsageListeners = startListening => {
  // Only the action type is recorded. A payload can hold names and notes.
  startListening({
    predicate: (action, state) =>
      selectSettings(state).analyticsOptIn && isUsageAction(action),
    effect: ({type}, {dispatch, extra}) => {
      dispatch(usageRecorded({name: type, at: toIsoString(extra.clock.now())}));
    },
  });

  startListening({
    predicate: (_, state) =>
      !selectSettings(state).analyticsOptIn && state.usageEvents.length > 0,
    effect: (_, {dispatch}) => {
      dispatch(usageCleared());
    },
  });
};
