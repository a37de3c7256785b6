import {listPhotoUris} from '../../domain/photos';
import {selectHousehold} from '../selectors';
import {appLaunched} from '../slices/sessionSlice';

const listUnusedPhotoUris = (photoUris, state) => {
  const usedPhotoUris = new Set(listPhotoUris(selectHousehold(state)));
  return photoUris.filter(photoUri => !usedPhotoUris.has(photoUri));
};

// A file is deleted only after storage has stopped referring to it.
const deleteUnusedPhotos = async (photoUris, {extra, getState}) => {
  const unusedPhotoUris = listUnusedPhotoUris(photoUris, getState());
  if (unusedPhotoUris.length > 0 && (await extra.persistence.saveState())) {
    await Promise.all(
      unusedPhotoUris.map(photoUri => extra.photoStore.deletePhoto(photoUri)),
    );
  }
};

export const startCleanupListeners = startListening => {
  startListening({
    predicate: (_, state, previousState) =>
      selectHousehold(state) !== selectHousehold(previousState),
    effect: (_, listenerApi) => {
      const previousHousehold = selectHousehold(listenerApi.getOriginalState());
      return deleteUnusedPhotos(listPhotoUris(previousHousehold), listenerApi);
    },
  });

  // Removes what a crash or a failed deletion left behind.
  startListening({
    actionCreator: appLaunched,
    effect: async (_, listenerApi) => {
      const {persistence, photoStore} = listenerApi.extra;
      if (await persistence.saveState()) {
        await persistence.removeUnlistedKeys();
        await deleteUnusedPhotos(await photoStore.listPhotos(), listenerApi);
      }
    },
  });
};
