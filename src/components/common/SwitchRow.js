import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radii} from '../../styles/theme';
import ListRow from './ListRow';

const THUMB_TRAVEL = 18;

export default function SwitchRow({isOn, onChange, ...rowProps}) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.ringTrack,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: {backgroundColor: colors.surface},
});
