import {INITIAL_PERSISTED_STATE} from '../rootReducer';
import {selectIsStorageReady} from '../selectors';

const PERSISTED_KEYS = Object.keys(INITIAL_PERSISTED_STATE);

// redux-persist writes on a timer, and Android pauses timers in the background.
export const startSaveListener = startListening =>
  startListening({
    predicate: (_, state, previousState) =>
      selectIsStorageReady(previousState) &&
      PERSISTED_KEYS.some(key => state[key] !== previousState[key]),
    effect: (_, {extra}) => extra.persistence.saveState(),
  });
