import Button from '../common/Button';
import Columns from '../common/Columns';

export default function DialogActions({
  cancelLabel = 'Cancel',
  confirmLabel,
  isConfirmDisabled,
  onCancel,
  onConfirm,
}) {
  return (
    <Columns>
      <Button label={cancelLabel} mode="outlined" onPress={onCancel} />
      <Button
        label={confirmLabel}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </Columns>
  );
}
