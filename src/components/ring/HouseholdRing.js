import {StyleSheet, View} from 'react-native';
import SleepingCat from '../illustrations/SleepingCat';
import FreshnessRing from './FreshnessRing';
import Glow from './Glow';

// children are drawn behind the ring.
export default function HouseholdRing({fill, size, children}) {
  return (
    <View style={styles.container}>
      <Glow size={size * 1.45} opacity={0.04 + 0.18 * fill} />
      {children}
      <FreshnessRing name="Household freshness" fill={fill} size={size}>
        <SleepingCat width={size * 0.64} />
      </FreshnessRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
