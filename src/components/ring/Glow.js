import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {colors} from '../../styles/theme';

// Takes no space, and is centred by its parent's alignment.
export default function Glow({size, opacity = 0.2}) {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop
              offset="0.2"
              stopColor={colors.accent}
              stopOpacity={opacity}
            />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {position: 'absolute', pointerEvents: 'none'},
});
