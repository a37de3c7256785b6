import {INITIAL_PERSISTED_STATE} from '../rootReducer';
import {toastDismissed, toastShown} from '../slices/feedbackSlice';
import {replaceState} from './lifecycleThunks';

// The listeners remove the photos, the notifications and the widget snapshot
// once the household is empty.
export const eraseAllData =
  () =>
  async (dispatch, getState, {fileTransfer, logger}) => {
    try {
      await fileTransfer.clearCache();
      await logger.clearEntries();
      await dispatch(replaceState(INITIAL_PERSISTED_STATE));
      dispatch(toastDismissed());
    } catch (error) {
      logger.logError('Failed to erase all data', error);
      dispatch(
        toastShown({
          message: 'That didn’t work, so nothing was erased. Please try again.',
          icon: 'info',
        }),
      );
    }
  };
