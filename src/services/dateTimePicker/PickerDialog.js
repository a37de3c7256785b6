import {StyleSheet, View} from 'react-native';
import AppText from '../../components/common/AppText';
import Backdrop from '../../components/overlays/Backdrop';
import DialogActions from '../../components/overlays/DialogActions';
import {colors, radii, spacing} from '../../styles/theme';

// Unlike Dialog, it gives children its full width: the iOS calendar needs 320
// points.
export default function PickerDialog({title, onCancel, onDone, children}) {
  return (
    <Backdrop label={title} onDismiss={onCancel}>
      <View style={styles.dialog}>
        <AppText role="heading" variant="header" style={styles.inset}>
          {title}
        </AppText>
        <View style={styles.picker}>{children}</View>
        <View style={styles.inset}>
          <DialogActions
            confirmLabel="Done"
            onCancel={onCancel}
            onConfirm={onDone}
          />
        </View>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: spacing.gap,
    width: '100%',
    maxWidth: 342,
    margin: 'auto',
    paddingVertical: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  inset: {marginHorizontal: 20},
  picker: {alignItems: 'center'},
});
