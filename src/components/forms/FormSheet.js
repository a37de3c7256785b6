import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {useOverlay} from '../../hooks/useOverlay';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import Button from '../common/Button';
import DiscardDialog from '../overlays/DiscardDialog';
import Sheet from '../overlays/Sheet';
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
        <View style={styles.actions}>
          {onDelete && (
            <Button
              label="Delete"
              mode="outlined"
              onPress={handleDeletePress}
            />
          )}
          <Button label="Save" onPress={form.submitForm} style={layout.fill} />
        </View>
      }>
      <TextInputContext value={BottomSheetTextInput}>
        {children}
      </TextInputContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.gap},
});
