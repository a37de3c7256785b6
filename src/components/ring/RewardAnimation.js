import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';
import {rewardEnded} from '../../store/slices/feedbackSlice';
import {colors, radii} from '../../styles/theme';
import Glow from './Glow';

const DURATION_MS = 2400;
// Fractions of DURATION_MS.
const RIPPLE_STARTS = [0.15, 0.3, 0.45];
const RIPPLE_LENGTH = 0.55;

function Ripple({progress, start, size}) {
  const animatedStyle = useAnimatedStyle(() => {
    const phase = (progress.get() - start) / RIPPLE_LENGTH;
    return {
      opacity: interpolate(phase, [0, 0.15, 1], [0, 0.55, 0], 'clamp'),
      transform: [{scale: interpolate(phase, [0, 1], [1, 1.36], 'clamp')}],
    };
  });
  return (
    <Animated.View
      style={[styles.ripple, {width: size, height: size}, animatedStyle]}
    />
  );
}

// With reduced motion, withTiming jumps to the end, where nothing is visible.
export default function RewardAnimation({size}) {
  const dispatch = useDispatch();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, {duration: DURATION_MS, easing: Easing.linear}));
    const timer = setTimeout(() => dispatch(rewardEnded()), DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, progress]);

  const glowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3, 1], [0, 1, 0]),
  }));

  return (
    <View testID="reward-animation" style={styles.layer}>
      <Animated.View style={[styles.layer, glowStyle]}>
        <Glow size={size * 1.55} opacity={0.34} />
      </Animated.View>
      {RIPPLE_STARTS.map(start => (
        <Ripple key={start} progress={progress} start={start} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ripple: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.round,
  },
});
