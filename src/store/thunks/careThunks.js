import {v4 as createId} from 'uuid';
import {
  SCOOP,
  createEventTime,
  hasRecentBoxEvent,
  hasRecentHouseholdScoop,
} from '../../domain/careEvents';
import {ENTRY_TYPE_LABELS} from '../../domain/history';
import {formatDateInSentence} from '../../utils/formatDate';
import {capitalizeText, spellNumber} from '../../utils/formatText';
import {toLocalDate} from '../../utils/localDate';
import {
  selectActiveBoxes,
  selectBoxById,
  selectHousehold,
  selectSettings,
} from '../selectors';
import {rewardStarted} from '../slices/feedbackSlice';
import {householdActions} from '../slices/householdSlice';
import {syncClock} from './lifecycleThunks';
import {applyUndoableChange} from './undoThunks';

export const LOG_RESULT = {
  logged: 'logged',
  duplicate: 'duplicate',
  noActiveBox: 'noActiveBox',
};

const createCareEvents = ({type, boxIds, instant, batchId = null}) => {
  const time = createEventTime(instant);
  return boxIds.map(boxId => ({id: createId(), type, boxId, ...time, batchId}));
};

const describeHouseholdScoop = boxCount =>
  boxCount === 1
    ? 'A fresh box. Lovely.'
    : `${capitalizeText(spellNumber(boxCount))} fresh boxes. Lovely.`;

export const scoopHousehold =
  ({allowDuplicate = false} = {}) =>
  (dispatch, getState) => {
    const {now, today} = dispatch(syncClock());
    const state = getState();
    const boxIds = selectActiveBoxes(state).map(box => box.id);
    if (boxIds.length === 0) {
      return LOG_RESULT.noActiveBox;
    }
    if (
      !allowDuplicate &&
      hasRecentHouseholdScoop(selectHousehold(state), now)
    ) {
      return LOG_RESULT.duplicate;
    }
    const events = createCareEvents({
      type: SCOOP,
      boxIds,
      instant: now,
      batchId: createId(),
    });
    dispatch(
      applyUndoableChange(householdActions.householdScooped(events), {
        message: describeHouseholdScoop(boxIds.length),
        icon: 'paw',
      }),
    );
    if (selectSettings(state).lastRewardDate !== today) {
      dispatch(rewardStarted());
    }
    return LOG_RESULT.logged;
  };

export const logBoxCare =
  ({boxId, type, allowDuplicate = false}) =>
  (dispatch, getState) => {
    const {now} = dispatch(syncClock());
    const household = selectHousehold(getState());
    const box = selectBoxById(getState(), boxId);
    if (!box || box.archived) {
      return LOG_RESULT.noActiveBox;
    }
    if (!allowDuplicate && hasRecentBoxEvent(household, {boxId, type}, now)) {
      return LOG_RESULT.duplicate;
    }
    const events = createCareEvents({type, boxIds: [boxId], instant: now});
    const outcome = type === SCOOP ? 'is fresh' : 'has all-new litter';
    dispatch(
      applyUndoableChange(householdActions.careEventsAdded(events), {
        message: `${box.name} ${outcome}. Lovely.`,
        icon: 'paw',
      }),
    );
    return LOG_RESULT.logged;
  };

export const logEarlierCare =
  ({type, boxIds, instant}) =>
  (dispatch, getState) => {
    const {today} = dispatch(syncClock());
    const isHouseholdScoop =
      type === SCOOP && boxIds.length === selectActiveBoxes(getState()).length;
    const batchId = isHouseholdScoop ? createId() : null;
    const events = createCareEvents({type, boxIds, instant, batchId});
    const dateText = formatDateInSentence(toLocalDate(instant), today);
    dispatch(
      applyUndoableChange(householdActions.careEventsAdded(events), {
        message: `${ENTRY_TYPE_LABELS[type]} added for ${dateText}.`,
        icon: 'paw',
      }),
    );
  };

export const moveCareEvent = (event, instant) =>
  applyUndoableChange(householdActions.careEventMoved({event, instant}), {
    message: 'Time changed.',
  });

export const deleteCareEvent = event =>
  applyUndoableChange(householdActions.careEventDeleted(event), {
    message: `${ENTRY_TYPE_LABELS[event.type]} deleted.`,
  });
