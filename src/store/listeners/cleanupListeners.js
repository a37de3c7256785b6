import {listPhotoUris} from '../../domain/photos';
import {selectHousehold, selectIsStorageReady} from '../selectors';
import {appLaunched} from '../slices/sessionSlice';
import {deleteUnusedPhotos} from '../thunks/photoThunks';

export const startCleanupListeners = startListening => {
  startListening({
    predicate: (_, state, previousState) =>
      selectIsStorageReady(previousState) &&
      selectHousehold(state) !== selectHousehold(previousState),
    effect: (_, {dispatch, getOriginalState}) => {
      const previousHousehold = selectHousehold(getOriginalState());
      return dispatch(deleteUnusedPhotos(listPhotoUris(previousHousehold)));
    },
  });

  // Removes what a crash or a failed deletion left behind.
  startListening({
    actionCreator: appLaunched,
    effect: async (_, {dispatch, extra: {persistence, photoStore}}) => {
      if (await persistence.saveState()) {
        await persistence.removeUnlistedKeys();
        await dispatch(deleteUnusedPhotos(await photoStore.listPhotos()));
      }
    },
  });
};
