import LitterTray from '../illustrations/LitterTray';
import FreshnessRing from './FreshnessRing';

export default function EmptyRing({width}) {
  return (
    <FreshnessRing name="No active boxes" fill={null} size={width}>
      <LitterTray width={width * 0.64} />
    </FreshnessRing>
  );
}
