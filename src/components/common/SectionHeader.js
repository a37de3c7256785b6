import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/theme';
import AppText from './AppText';

export default function SectionHeader({title, children}) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.tight,
    marginBottom: -spacing.gap,
  },
  title: {flex: 1, paddingVertical: spacing.tight},
});
