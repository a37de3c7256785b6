import Svg, {Path} from 'react-native-svg';

export default function TrayIcon({color, size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d="M2 10h20M4 10l1.2 7.3A2 2 0 0 0 7.2 19h9.6a2 2 0 0 0 2-1.7L20 10M7 10c.6-2.4 2.6-3.4 4.6-2.2 2-1.8 4.9-.8 5.4 2.2"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
