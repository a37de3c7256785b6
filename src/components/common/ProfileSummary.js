import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useFontScale';
import {spacing} from '../../styles/theme';
import AppText from './AppText';

export default function ProfileSummary({
  picture,
  title,
  titleVariant = 'title',
  subtitle,
}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {picture}
      <View style={styles.text}>
        <AppText role="heading" variant={titleVariant}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    marginBottom: spacing.tight,
  },
  column: {gap: spacing.small},
  text: {flexShrink: 1, gap: 2},
});
