import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import DuplicateCareDialog from '../components/boxes/DuplicateCareDialog';
import AppText from '../components/common/AppText';
import DoubleTapGuard from '../components/common/DoubleTapGuard';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import {SCOOP} from '../domain/careEvents';
import {useOverlay} from '../hooks/useOverlay';
import {selectHasActiveBox} from '../store/selectors';
import {LOG_RESULT, scoopHousehold} from '../store/thunks/careThunks';
import {colors, radii} from '../styles/theme';

export default function ScoopButton({onScooped}) {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const isEnabled = useSelector(selectHasActiveBox);
  // An edit screen's Save button lies directly over this one.
  const areTabsFocused = useIsFocused();
  const color = isEnabled ? 'surface' : 'textSecondary';

  const logScoop = options => {
    if (dispatch(scoopHousehold(options)) === LOG_RESULT.duplicate) {
      showOverlay(DuplicateCareDialog, {
        type: SCOOP,
        onConfirm: () => logScoop({allowDuplicate: true}),
      });
    } else {
      onScooped();
    }
  };

  return (
    <View style={styles.border}>
      <Touchable
        aria-label="Scooped"
        accessibilityHint="Logs a scoop for every box"
        disabled={!isEnabled}
        onPress={() => logScoop()}
        style={[styles.button, !isEnabled && styles.disabled]}>
        <Icon name="scoop" color={color} size={26} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
          Scooped
        </AppText>
      </Touchable>
      <DoubleTapGuard isActive={areTabsFocused} />
    </View>
  );
}

const styles = StyleSheet.create({
  border: {
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  button: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingBottom: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  disabled: {backgroundColor: colors.ringTrack},
});
