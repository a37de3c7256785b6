import {ENTRY_TYPE_LABELS} from '../../domain/history';
import ConfirmDialog from '../overlays/ConfirmDialog';

export default function DuplicateCareDialog({type, ...props}) {
  return (
    <ConfirmDialog
      title={`Log another ${ENTRY_TYPE_LABELS[type].toLowerCase()}?`}
      message="You logged one less than 10 minutes ago."
      cancelLabel="Not now"
      confirmLabel="Log another"
      {...props}
    />
  );
}
