import {Path, Rect} from 'react-native-svg';
import Canvas from './Canvas';
import {palette} from './palette';

export default function SleepingCat({width}) {
  return (
    <Canvas width={width}>
      <Path
        d="M44 96c-8-30 10-66 52-66 32 0 52 22 52 44 0 16-10 24-26 24H52c-4 0-7 0-8-2Z"
        fill={palette.fur}
      />
      <Path
        d="M92 32c2 5 2 10 0 15M107 34c1 5 0 10-3 14M121 39c0 4-2 9-5 12"
        stroke={palette.stripe}
        strokeWidth={4.5}
      />
      <Path
        d="M104 82c0-13 12-21 25-16"
        stroke={palette.furShade}
        strokeWidth={2.5}
      />
      <Rect x={24} y={86} width={34} height={14} rx={7} fill={palette.fur} />
      <Path
        d="M17 58c-3-9-3-19 0-28 1-2 3-3 5-2 7 3 13 8 17 13 6-1 12-1 18 0 4-5 10-10 17-13 2-1 4 0 5 2 3 9 3 19 0 28 2 4 3 8 3 11 0 15-15 23-34 23s-34-8-34-23c0-3 1-7 3-11Z"
        fill={palette.cream}
      />
      <Path
        d="M22 36c4 2 7 5 10 8-4 2-7 4-10 7-1-5-1-10 0-15ZM74 36c-4 2-7 5-10 8 4 2 7 4 10 7 1-5 1-10 0-15Z"
        fill={palette.sand}
      />
      <Path
        d="M42 43.5v6M48 42.5v9M54 43.5v6"
        stroke={palette.stripe}
        strokeWidth={3}
      />
      <Path
        d="M28 66c3 4 8 4 11 0M57 66c3 4 8 4 11 0"
        stroke={palette.ink}
        strokeWidth={2.4}
      />
      <Path
        d="M45.5 73h5L48 76Z"
        fill={palette.nose}
        stroke={palette.nose}
        strokeWidth={1.5}
      />
      <Path
        d="M42.5 79.5c2 2 5 1 5.5-2 .5 3 3.5 4 5.5 2"
        stroke={palette.ink}
        strokeWidth={1.5}
      />
      <Path
        d="m24 74-16-1M25 79l-15 4M72 74l15-1M71 79l14 4"
        stroke={palette.whisker}
        strokeWidth={1.2}
      />
      <Path
        d="M142 76c2 14-8 19-22 19H80"
        stroke={palette.cream}
        strokeWidth={13}
      />
      <Path d="M88 88.5h-8a6.5 6.5 0 0 0 0 13h8Z" fill={palette.stripe} />
    </Canvas>
  );
}
