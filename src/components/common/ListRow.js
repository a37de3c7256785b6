import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useFontScale';
import {spacing} from '../../styles/theme';
import {joinSpokenParts} from '../../utils/formatText';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function ListRow({
  icon,
  iconColor,
  leading = icon && <Icon name={icon} color={iconColor} />,
  title,
  subtitle,
  value,
  hasChevron,
  trailing = hasChevron && (
    <Icon name="forward" color="textSecondary" size={16} />
  ),
  maxLineCount,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const valueText = value && <AppText color="textSecondary">{value}</AppText>;
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      aria-label={joinSpokenParts(title, subtitle, value)}
      style={styles.row}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 52,
  },
  text: {flex: 1, paddingVertical: 10},
});
