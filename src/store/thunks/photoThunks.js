import {PICK_STATUS, listPhotoUris} from '../../domain/photos';
import {selectHousehold} from '../selectors';
import {saveState} from './lifecycleThunks';

export const pickPhoto =
  source =>
  async (dispatch, getState, {logger, photoStore}) => {
    try {
      return await photoStore.pickPhoto(source);
    } catch (error) {
      logger.logError(`Failed to pick a photo from the ${source}`, error);
      return {status: PICK_STATUS.failed};
    }
  };

// A file is deleted only after storage has stopped referring to it.
export const deleteUnusedPhotos =
  photoUris =>
  async (dispatch, getState, {logger, photoStore}) => {
    const usedUris = new Set(listPhotoUris(selectHousehold(getState())));
    const unusedUris = photoUris.filter(photoUri => !usedUris.has(photoUri));
    if (unusedUris.length === 0 || !(await dispatch(saveState()))) {
      return;
    }
    try {
      await Promise.all(unusedUris.map(uri => photoStore.deletePhoto(uri)));
    } catch (error) {
      logger.logError('Failed to delete an unused photo', error);
    }
  };
