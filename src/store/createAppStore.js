import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createTaskQueue} from '../utils/createTaskQueue';
import {startCleanupListeners} from './listeners/cleanupListeners';
import {startNotificationListeners} from './listeners/notificationListeners';
import {startSaveListener} from './listeners/saveListener';
import {startUsageListeners} from './listeners/usageListeners';
import {startWidgetListener} from './listeners/widgetListener';
import {createPersistence} from './persistence/createPersistence';
import {rootReducer} from './rootReducer';
import {syncClock} from './thunks/lifecycleThunks';

export const createAppStore = services => {
  const persistence = createPersistence(services, () => store);
  const extra = {
    ...services,
    persistence,
    // Shared so that a background handler can wait for the listeners' work.
    enqueueNotificationTask: createTaskQueue(),
    enqueueWidgetTask: createTaskQueue(),
  };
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
  startNotificationListeners(startListening);

  store.dispatch(syncClock());
  return store;
};
