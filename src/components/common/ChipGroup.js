import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';

export default function ChipGroup({style, ...props}) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
  },
});
