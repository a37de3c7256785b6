import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useOverlay} from '../../hooks/useOverlay';
import DiscardDialog from '../overlays/DiscardDialog';
import Sheet from '../overlays/Sheet';
import FormActions from './FormActions';
import {TextInputContext} from './Input';

export default function FormSheet({title, form, onDelete, onClose, children}) {
  const showOverlay = useOverlay();

  const handleDismiss = () =>
    form.isDirty && !form.isFinished()
      ? showOverlay(DiscardDialog, {onConfirm: onClose})
      : onClose();

  const handleDeletePress = () => {
    form.finishForm(onDelete);
    onClose();
  };

  return (
    <Sheet
      title={title}
      canSwipeAway={!form.isDirty}
      onClose={onClose}
      onDismiss={handleDismiss}
      action={
        <FormActions form={form} onDelete={onDelete && handleDeletePress} />
      }>
      <TextInputContext value={BottomSheetTextInput}>
        {children}
      </TextInputContext>
    </Sheet>
  );
}
