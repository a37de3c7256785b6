import {scaleProgress} from '../../domain/backup/progress';
import {
  createFailureResult,
  createShareResult,
} from '../../domain/backup/transferResult';
import {
  CSV_MIME_TYPE,
  buildHistoryCsv,
  createCsvFileName,
} from '../../domain/historyCsv';
import {selectHousehold, selectWeightFormat} from '../selectors';
import {syncClock} from './lifecycleThunks';

export const exportHistory =
  ({onProgress} = {}) =>
  async (dispatch, getState, {fileTransfer, logger}) => {
    try {
      onProgress?.(0);
      const {today} = dispatch(syncClock());
      const chunks = await buildHistoryCsv(selectHousehold(getState()), {
        weightFormat: selectWeightFormat(getState()),
        onProgress: scaleProgress(onProgress, 0, 0.8),
      });
      const isShared = await fileTransfer.shareFile({
        title: 'Sandglow history',
        fileName: createCsvFileName(today),
        mimeType: CSV_MIME_TYPE,
        chunks,
        onProgress: scaleProgress(onProgress, 0.8, 1),
      });
      return createShareResult(isShared);
    } catch (error) {
      logger.logError('Failed to export the history', error);
      return createFailureResult(
        error,
        'The file couldn’t be written or shared. Check that this phone has some free space, then try again.',
      );
    }
  };

export const shareText =
  ({title, text}) =>
  async (dispatch, getState, {fileTransfer, logger}) => {
    try {
      return createShareResult(await fileTransfer.shareText({title, text}));
    } catch (error) {
      logger.logError('Failed to share text', error);
      return createFailureResult(
        error,
        'That couldn’t be shared. Try again, or choose another app to share it with.',
      );
    }
  };
