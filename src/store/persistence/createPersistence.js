import {persistReducer, persistStore} from 'redux-persist';
import {INITIAL_PERSISTED_STATE, persistedStateReplaced} from '../rootReducer';
import {selectHasSaveFailed, selectIsStorageReady} from '../selectors';
import {
  STORAGE_STATUS,
  saveSettled,
  storageStatusChanged,
} from '../slices/sessionSlice';
import {createStorageEngine} from './createStorageEngine';
import {NewerSchemaVersionError} from './rootValue';

// Connects redux-persist to the storage engine. redux-persist overwrites storage
// with the initial state after a failed or slow read, so it is started only
// after the engine has read successfully.
export const createPersistence = ({keyValueStore, logger}, getStore) => {
  const engine = createStorageEngine({keyValueStore, logger});
  const dispatch = action => getStore().dispatch(action);
  const getState = () => getStore().getState();
  let loadedState;
  let loadPromise = null;
  let persistor = null;

  const writeState = async state => {
    try {
      await engine.writeState(state);
      dispatch(saveSettled({isSaved: true}));
    } catch (error) {
      logger.logError('Failed to write the stored state', error);
      dispatch(saveSettled({isSaved: false}));
    }
  };

  const config = {
    key: 'root',
    whitelist: Object.keys(INITIAL_PERSISTED_STATE),
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loadedState,
      setItem: (_, state) => writeState(state),
    },
  };

  const startPersistor = async state => {
    loadedState = state;
    await new Promise(resolve => {
      persistor = persistStore(getStore(), null, resolve);
    });
    loadedState = undefined;
  };

  // A second persistStore call on one store never finishes.
  const applyStoredState = async state => {
    if (persistor === null) {
      await startPersistor(state);
    } else {
      dispatch(persistedStateReplaced(state));
    }
    dispatch(storageStatusChanged(STORAGE_STATUS.ready));
  };

  const readState = async () => {
    try {
      await applyStoredState(await engine.readState());
    } catch (error) {
      logger.logError('Failed to read the stored state', error);
      const status =
        error instanceof NewerSchemaVersionError
          ? STORAGE_STATUS.newerVersion
          : STORAGE_STATUS.unreadable;
      dispatch(storageStatusChanged(status));
    } finally {
      loadPromise = null;
    }
  };

  // Resolves to whether storage is ready. Concurrent callers share one read.
  const loadState = async () => {
    if (!selectIsStorageReady(getState())) {
      loadPromise ??= readState();
      await loadPromise;
    }
    return selectIsStorageReady(getState());
  };

  // Resolves to whether every change so far is stored.
  const saveState = async () => {
    if (!selectIsStorageReady(getState())) {
      return false;
    }
    const isRetry = selectHasSaveFailed(getState());
    await persistor.flush();
    if (isRetry) {
      // flush does not repeat a failed write when nothing has changed since.
      await writeState(getState());
    }
    return !selectHasSaveFailed(getState());
  };

  // Storage changes first, so a rejection leaves both storage and memory as
  // they were.
  const replaceState = async state => {
    await engine.overwriteState(state);
    await applyStoredState(state);
  };

  return {
    wrapReducer: reducer => persistReducer(config, reducer),
    removeUnlistedKeys: engine.removeUnlistedKeys,
    loadState,
    saveState,
    replaceState,
  };
};
