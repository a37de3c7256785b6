import {StyleSheet} from 'react-native';
import {spacing} from './theme';

// How far the Scooped button rises above the tab bar.
export const TAB_BAR_OVERHANG = 30;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  listContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: TAB_BAR_OVERHANG + spacing.gutter,
  },
  cardGap: {gap: spacing.gap, paddingTop: spacing.tight},
});
