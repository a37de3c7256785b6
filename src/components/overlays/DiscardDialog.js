import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog(props) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven’t been saved yet."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      {...props}
    />
  );
}
