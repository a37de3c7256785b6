import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {calculateColourHex, describeRing} from '../../domain/freshness';
import {colors} from '../../styles/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING = {duration: 700, easing: Easing.out(Easing.cubic)};

// name is what the ring stands for. A null fill draws the track alone.
export default function FreshnessRing({name, fill, size, children}) {
  const strokeWidth = Math.max(5, Math.round(size * 0.08));
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: size / 2, cy: size / 2, r: radius, strokeWidth};

  const animatedFill = useSharedValue(fill ?? 0);
  useEffect(() => {
    animatedFill.set(withTiming(fill ?? 0, FILL_TIMING));
  }, [animatedFill, fill]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFill.get()),
    // A round cap would otherwise draw a dot for an empty ring.
    strokeOpacity: animatedFill.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={fill === null ? name : describeRing(name, fill)}
      style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.arc}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.ringTrack} />
          <AnimatedCircle
            {...circle}
            testID="ring-arc"
            stroke={calculateColourHex(fill ?? 0)}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
