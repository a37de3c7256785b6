import {Path, Rect} from 'react-native-svg';
import Canvas from './Canvas';
import {palette} from './palette';

export default function LitterTray({width}) {
  return (
    <Canvas width={width}>
      <Path d="m112 44 18-28" stroke={palette.stripe} strokeWidth={7} />
      <Path
        d="m104 35 21 13-9 18-27-13Z"
        fill={palette.cream}
        stroke={palette.cream}
        strokeWidth={5}
      />
      <Path
        d="m106 42-6 9M112 46l-6 9M118 50l-5 8"
        stroke={palette.furShade}
        strokeWidth={2.2}
      />
      <Path
        d="M26 64c6-15 20-22 34-17 12-6 25-2 32 6 16-2 34 2 44 11Z"
        fill={palette.sand}
      />
      <Path
        d="M46 55h.1M58 53h.1M70 51h.1M66 57h.1M80 55h.1M96 58h.1"
        stroke={palette.stripe}
        strokeWidth={3}
      />
      <Path
        d="M22 68h120l-6 24c-1 6-6 9-12 9H40c-6 0-11-3-12-9Z"
        fill={palette.fur}
      />
      <Rect x={15} y={61} width={134} height={12} rx={6} fill={palette.cream} />
      <Path
        d="M82 86c4 0 7 4 7 7s-4 2-7 2-7 1-7-2 3-7 7-7Z"
        fill={palette.stripe}
      />
      <Path
        d="M73 85h.1M79 81h.1M85 81h.1M91 85h.1"
        stroke={palette.stripe}
        strokeWidth={4.6}
      />
      <Path
        d="M40 14c1 6 3 8 9 9-6 1-8 3-9 9-1-6-3-8-9-9 6-1 8-3 9-9ZM62 24c1 3 2 4 5 5-3 1-4 2-5 5-1-3-2-4-5-5 3-1 4-2 5-5Z"
        fill={palette.sand}
      />
    </Canvas>
  );
}
