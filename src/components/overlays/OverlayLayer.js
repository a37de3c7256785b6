import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import DoubleTapGuard, {DOUBLE_TAP_MS} from '../common/DoubleTapGuard';

const FADE_DURATION_MS = 180;

export default function OverlayLayer({
  id,
  isTop,
  isClosing,
  onClosed,
  children,
}) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, {duration: FADE_DURATION_MS}));
    if (isClosing) {
      const timer = setTimeout(() => onClosed(id), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing, onClosed, opacity]);

  return (
    <Animated.View aria-hidden={!isTop} style={[styles.layer, fadeStyle]}>
      {children}
      <DoubleTapGuard isActive={!isClosing} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute', inset: 0}});
