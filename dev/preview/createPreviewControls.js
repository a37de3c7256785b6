import {INITIAL_PERSISTED_STATE} from '../../src/store/rootReducer';
import {
  loadState,
  replaceState,
  resumeApp,
} from '../../src/store/thunks/lifecycleThunks';
import {SAMPLE_HOUSEHOLDS} from '../sampleHouseholds';

// Each control acts as if it happened while the app was in the background.
export const createPreviewControls = ({clock, notifier, photoStore}, store) => {
  const permissionSetters = {
    notifications: notifier.setPermission,
    exactAlarms: notifier.setExactAlarmPermission,
    photos: photoStore.setPermission,
  };

  return {
    loadSample: async name => {
      const household = SAMPLE_HOUSEHOLDS[name](clock.now());
      await store.dispatch(loadState());
      await store.dispatch(
        replaceState({...INITIAL_PERSISTED_STATE, household}),
      );
    },
    setTime: async instant => {
      clock.setTime(instant);
      await notifier.deliverDue();
      store.dispatch(resumeApp());
    },
    getPermissions: () => ({
      notifications: notifier.getState().permission,
      exactAlarms: notifier.getState().exactAlarmPermission,
      photos: photoStore.getPermission(),
    }),
    setPermission: (name, status) => {
      permissionSetters[name](status);
      store.dispatch(resumeApp());
    },
  };
};
