import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {selectCanUndo, selectToast} from '../../store/selectors';
import {toastDismissed} from '../../store/slices/feedbackSlice';
import {undoLastChange} from '../../store/thunks/undoThunks';
import {layout} from '../../styles/layout';
import {radii, spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 7000;
const TEXT_PROPS = {
  variant: 'label',
  color: 'surface',
  maxFontSizeMultiplier: 1.5,
};

export default function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const canUndo = useSelector(selectCanUndo);
  const {top} = useSafeAreaInsets();
  const dismissToast = () => dispatch(toastDismissed());

  // Snackbar's own timer does not restart when one toast replaces another.
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => dispatch(toastDismissed()),
        toast.undo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, {top}]}
      style={styles.snackbar}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={dismissToast}
          style={styles.message}>
          <Icon name={toast.icon ?? 'check'} color="surface" />
          <AppText {...TEXT_PROPS} style={layout.fill}>
            {toast.message}
          </AppText>
        </Touchable>
        {canUndo && (
          <Touchable
            onPress={() => dispatch(undoLastChange())}
            style={styles.undo}>
            <AppText {...TEXT_PROPS} style={styles.undoLabel}>
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: 'auto'},
  snackbar: {marginHorizontal: spacing.gutter, borderRadius: radii.control},
  row: {flexDirection: 'row', gap: spacing.gap, marginVertical: -spacing.small},
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  undo: {alignItems: 'flex-end', justifyContent: 'center'},
  undoLabel: {textDecorationLine: 'underline'},
});
