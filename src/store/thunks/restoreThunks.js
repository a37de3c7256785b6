import {v4 as createId} from 'uuid';
import {BACKUP_MESSAGES} from '../../domain/backup/backupMessages';
import {assertFileSize, parseBackup} from '../../domain/backup/parseBackup';
import {scaleProgress} from '../../domain/backup/progress';
import {replacePhotoUris} from '../../domain/backup/replacePhotoUris';
import {createFailureResult} from '../../domain/backup/transferResult';
import {TRANSFER_STATUS} from '../../domain/backup/transferStatus';
import {createPhotoUri} from '../../domain/photos';
import {INITIAL_PERSISTED_STATE} from '../rootReducer';
import {selectDevice} from '../selectors';
import {replaceState} from './lifecycleThunks';
import {requestNotificationPermission} from './permissionThunks';

// Changes nothing. A completed result has the backup to pass to restoreBackup.
export const pickBackup =
  ({onProgress} = {}) =>
  async (dispatch, getState, {fileTransfer, logger}) => {
    let file = null;
    try {
      file = await fileTransfer.pickFile();
      if (file === null) {
        return {status: TRANSFER_STATUS.cancelled};
      }
      onProgress?.(0);
      assertFileSize(await file.getSize());
      const backup = await parseBackup(await file.readText(), {
        onProgress: scaleProgress(onProgress, 0.2, 0.9),
      });
      onProgress?.(1);
      return {status: TRANSFER_STATUS.completed, backup};
    } catch (error) {
      logger.logError('Failed to read a backup', error);
      return createFailureResult(error, BACKUP_MESSAGES.readFailed);
    } finally {
      await file
        ?.deleteCopy()
        .catch(error => logger.logError('Failed to delete a copy', error));
    }
  };

// Maps each photoUri of the backup to the one to write. An existing file is
// never overwritten, because the current household needs it if a write fails.
const assignPhotoUris = (photos, existingUris) =>
  new Map(
    photos.map(({photoUri}) => [
      photoUri,
      existingUris.includes(photoUri)
        ? createPhotoUri(`${createId()}.${photoUri.split('.').at(-1)}`)
        : photoUri,
    ]),
  );

// Photos are written first, so replaceState is the single commit point. The
// listeners then delete the old photos and rebuild the reminders and the widget.
export const restoreBackup =
  ({createdDate, household, photos}, {onProgress} = {}) =>
  async (dispatch, getState, {logger, photoStore}) => {
    let targetUris = new Map();
    try {
      onProgress?.(0);
      targetUris = assignPhotoUris(photos, await photoStore.listPhotos());
      for (const [index, {photoUri, base64}] of photos.entries()) {
        await photoStore.writePhoto(targetUris.get(photoUri), base64);
        onProgress?.((index + 1) / (photos.length + 1));
      }
      await dispatch(
        replaceState({
          ...INITIAL_PERSISTED_STATE,
          household: replacePhotoUris(household, targetUris),
          device: {...selectDevice(getState()), lastBackupDate: createdDate},
        }),
      );
    } catch (error) {
      logger.logError('Failed to restore a backup', error);
      // The next launch removes any photo that cannot be deleted now.
      await Promise.allSettled(
        [...targetUris.values()].map(uri => photoStore.deletePhoto(uri)),
      );
      return createFailureResult(error, BACKUP_MESSAGES.restoreFailed);
    }
    onProgress?.(1);
    // Not awaited, because the system prompt stays open until it is answered.
    dispatch(requestNotificationPermission());
    return {status: TRANSFER_STATUS.completed};
  };
