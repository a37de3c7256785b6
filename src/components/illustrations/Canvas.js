import {View} from 'react-native';
import Svg, {Ellipse, G} from 'react-native-svg';

// The 160 x 112 frame and floor shadow that every illustration shares.
export default function Canvas({width, children}) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.7} viewBox="0 0 160 112" fill="none">
        <Ellipse
          cx={82}
          cy={102}
          rx={68}
          ry={6}
          fill="#000"
          fillOpacity={0.22}
        />
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
