import Button from '../common/Button';
import Dialog from './Dialog';
import DialogActions from './DialogActions';

// alternative is an optional third choice: {label, onPress}.
export default function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  alternative,
  onConfirm,
  onClose,
  children,
}) {
  const createPressHandler = action => () => {
    onClose();
    action();
  };
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={
        <>
          {alternative && (
            <Button
              label={alternative.label}
              mode="outlined"
              onPress={createPressHandler(alternative.onPress)}
            />
          )}
          <DialogActions
            cancelLabel={cancelLabel}
            confirmLabel={confirmLabel}
            onCancel={onClose}
            onConfirm={createPressHandler(onConfirm)}
          />
        </>
      }>
      {children}
    </Dialog>
  );
}
