import {
  BACKUP_MIME_TYPE,
  createBackupFileName,
} from '../../domain/backup/backupFormat';
import {
  BACKUP_MESSAGES,
  describeUnreadablePhoto,
} from '../../domain/backup/backupMessages';
import {scaleProgress} from '../../domain/backup/progress';
import {serializeBackup} from '../../domain/backup/serializeBackup';
import {
  TransferError,
  createFailureResult,
  createShareResult,
} from '../../domain/backup/transferResult';
import {groupByKey} from '../../utils/collections';
import {selectHousehold} from '../selectors';
import {backupSaved} from '../slices/deviceSlice';
import {syncClock} from './lifecycleThunks';

// A photo whose file is missing or empty is already lost, so it is left out.
const readPhotos = async ({boxes, cats}, {photoStore, onProgress}) => {
  const ownersByUri = groupByKey([...boxes, ...cats], owner => owner.photoUri);
  const storedUris = await photoStore.listPhotos();
  const photoUris = storedUris.filter(photoUri => ownersByUri.has(photoUri));
  const photos = [];
  for (const photoUri of photoUris) {
    try {
      photos.push({photoUri, base64: await photoStore.readPhoto(photoUri)});
    } catch (error) {
      throw new TransferError(
        `Failed to read ${photoUri}: ${error}`,
        describeUnreadablePhoto(ownersByUri.get(photoUri)[0].name),
      );
    }
    onProgress(photos.length / photoUris.length);
  }
  return photos.filter(photo => photo.base64 !== '');
};

export const saveBackup =
  ({onProgress} = {}) =>
  async (dispatch, getState, {fileTransfer, logger, photoStore}) => {
    try {
      onProgress?.(0);
      const {today} = dispatch(syncClock());
      const household = selectHousehold(getState());
      const photos = await readPhotos(household, {
        photoStore,
        onProgress: scaleProgress(onProgress, 0, 0.1),
      });
      const chunks = await serializeBackup(
        {createdDate: today, household, photos},
        {onProgress: scaleProgress(onProgress, 0.1, 0.7)},
      );
      const isSaved = await fileTransfer.saveFile({
        title: 'Sandglow backup',
        fileName: createBackupFileName(today),
        mimeType: BACKUP_MIME_TYPE,
        chunks,
        onProgress: scaleProgress(onProgress, 0.7, 1),
      });
      if (isSaved) {
        dispatch(backupSaved(today));
      }
      return createShareResult(isSaved);
    } catch (error) {
      logger.logError('Failed to save a backup', error);
      return createFailureResult(error, BACKUP_MESSAGES.saveFailed);
    }
  };
