import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {saveState} from '../../store/thunks/lifecycleThunks';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import AlertText from '../common/AlertText';
import TextButton from '../common/TextButton';

const RETRY_INTERVAL_MS = 5000;

// Mounted while a write has failed. It keeps retrying until one succeeds.
export default function SaveFailureBanner() {
  const dispatch = useDispatch();
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    const timer = setInterval(() => dispatch(saveState()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <View
      style={[styles.banner, {paddingBottom: Math.max(bottom, spacing.small)}]}>
      <AlertText
        message="Your latest changes aren’t saved yet. Your phone may be low on space."
        color="textPrimary"
        maxFontSizeMultiplier={1.3}
        style={layout.fill}
      />
      <TextButton label="Try again" onPress={() => dispatch(saveState())} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.accentBorder,
    backgroundColor: colors.accentWash,
  },
});
