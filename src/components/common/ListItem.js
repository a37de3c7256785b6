import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../styles/theme';

// One segment of a list card, so that a virtualised list can mount rows singly.
export default function ListItem({index, count, children}) {
  const isFirst = index === 0;
  const isLast = index === count - 1;
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.gutter, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {height: 1, backgroundColor: colors.divider},
});
