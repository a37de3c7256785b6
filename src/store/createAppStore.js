import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {startCleanupListeners} from './listeners/cleanupListeners';
import {startSaveListener} from './listeners/saveListener';
import {startUsageListeners} from './listeners/usageListeners';
import {startWidgetListener} from './listeners/widgetListener';
import {createPersistence} from './persistence/createPersistence';
import {rootReducer} from './rootReducer';
import {syncClock} from './thunks/lifecycleThunks';

export const createAppStore = services => {
  const persistence = createPersistence(services, () => store);
  const extra = {...services, persistence};
  const {middleware, startListening} = createListenerMiddleware({
    extra,
    onError: error => services.logger.logError('A listener failed', error),
  });

  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  startSaveListener(startListening);
  startUsageListeners(startListening);
  startCleanupListeners(startListening);
  startWidgetListener(startListening);

  store.dispatch(syncClock());
  return store;
};
