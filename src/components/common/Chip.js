import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({
  label,
  avatar,
  icon,
  trailingIcon,
  isSelected,
  maxLineCount,
  ...props
}) {
  const color = isSelected ? 'accent' : 'textPrimary';
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {avatar && <View style={styles.avatar}>{avatar}</View>}
        {icon && <Icon name={icon} size={16} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={maxLineCount}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', justifyContent: 'center', paddingVertical: 3},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  avatar: {marginLeft: -spacing.small},
  label: {flexShrink: 1},
});
