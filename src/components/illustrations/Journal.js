import {Path, Rect} from 'react-native-svg';
import Canvas from './Canvas';
import {palette} from './palette';

export default function Journal({width}) {
  return (
    <Canvas width={width}>
      <Rect
        x={16}
        y={28}
        width={132}
        height={73}
        rx={8}
        fill={palette.stripe}
      />
      <Path
        d="M82 28C66 18 44 18 26 22c-2 0-3 2-3 4v62c0 3 2 4 5 4 18-4 38-3 54 4Z"
        fill={palette.fur}
      />
      <Path
        d="M82 28c16-10 38-10 56-6 2 0 3 2 3 4v62c0 3-2 4-5 4-18-4-38-3-54 4Z"
        fill={palette.cream}
      />
      <Path
        d="M35 39c12-2 24-1 35 3M35 53c12-2 24-1 35 3M35 67c7-1 14-1 21 0"
        stroke={palette.furShade}
        strokeWidth={3}
      />
      <Path
        d="M112 55c7 0 13 7 13 13s-8 3-13 3-13 3-13-3 6-13 13-13Z"
        fill={palette.stripe}
      />
      <Path
        d="M96 53v1M106 44v2M118 44v2M128 53v1"
        stroke={palette.stripe}
        strokeWidth={8}
      />
      <Path d="M78 26h8v82l-4-4-4 4Z" fill={palette.sand} />
    </Canvas>
  );
}
