import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../styles/theme';

export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error},
});
