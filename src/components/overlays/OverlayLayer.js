import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

// While fading out, the layer still absorbs touches, so the second tap of a
// double tap reaches neither its buttons nor the screen below.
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
      const timer = setTimeout(() => onClosed(id), FADE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing, onClosed, opacity]);

  return (
    <Animated.View aria-hidden={!isTop} style={[styles.layer, fadeStyle]}>
      {children}
      {isClosing && <View collapsable={false} style={styles.layer} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute', inset: 0}});
