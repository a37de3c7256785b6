import {useDispatch} from 'react-redux';
import {TRANSFER_STATUS} from '../../domain/backup/transferStatus';
import {useOverlay} from '../../hooks/useOverlay';
import {toastShown} from '../../store/slices/feedbackSlice';
import {saveBackup} from '../../store/thunks/backupThunks';
import {exportHistory} from '../../store/thunks/exportThunks';
import {pickBackup, restoreBackup} from '../../store/thunks/restoreThunks';
import MessageDialog from '../overlays/MessageDialog';
import ProgressDialog from '../overlays/ProgressDialog';
import RestoreDialog from './RestoreDialog';

// The dialog sequences for backup, restore and export.
export const useDataTransfer = () => {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const showToast = message => dispatch(toastShown({message}));

  const runTransfer = ({title, failureTitle, createThunk, onCompleted}) =>
    showOverlay(ProgressDialog, {
      title,
      task: onProgress => dispatch(createThunk({onProgress})),
      onSettled: result => {
        if (result.status === TRANSFER_STATUS.completed) {
          onCompleted(result);
        } else if (result.status === TRANSFER_STATUS.failed) {
          showOverlay(MessageDialog, {
            title: failureTitle,
            message: result.message,
          });
        }
      },
    });

  const startBackup = () =>
    runTransfer({
      title: 'Saving a backup',
      failureTitle: 'The backup wasn’t saved',
      createThunk: saveBackup,
      onCompleted: () => showToast('Backup saved.'),
    });

  const startExport = () =>
    runTransfer({
      title: 'Exporting your history',
      failureTitle: 'Your history wasn’t exported',
      createThunk: exportHistory,
      onCompleted: () => showToast('History exported.'),
    });

  const applyBackup = backup =>
    runTransfer({
      title: 'Restoring your records',
      failureTitle: 'The backup wasn’t restored',
      createThunk: options => restoreBackup(backup, options),
      onCompleted: () => showToast('Your records are back.'),
    });

  const startRestore = () =>
    runTransfer({
      title: 'Opening the backup',
      failureTitle: 'That file can’t be restored',
      createThunk: pickBackup,
      onCompleted: ({backup}) =>
        showOverlay(RestoreDialog, {
          backup,
          onConfirm: () => applyBackup(backup),
        }),
    });

  return {startBackup, startExport, startRestore};
};
