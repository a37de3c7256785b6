import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getLastDate} from '../../domain/periods';
import {describeStreak} from '../../domain/streak';
import {
  selectCurrentPausePeriod,
  selectStreak,
  selectToday,
} from '../../store/selectors';
import {colors, radii, spacing} from '../../styles/theme';
import {formatDateInSentence} from '../../utils/formatDate';
import {formatNumber} from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const describeAway = (period, today) => {
  const lastDate = getLastDate(period);
  const duration =
    lastDate === today
      ? 'today'
      : `until ${formatDateInSentence(lastDate, today)}`;
  return `Away ${duration}. Your streak is safe.`;
};

export default function StreakSummary({onPress}) {
  const {current, best} = useSelector(selectStreak);
  const pausePeriod = useSelector(selectCurrentPausePeriod);
  const today = useSelector(selectToday);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Opens the calendar"
          onPress={onPress}
          style={styles.target}>
          <View style={styles.chip}>
            <Icon name="sparkles" size={16} />
            <AppText variant="label" color="accent" style={styles.label}>
              {describeStreak(current)}
            </AppText>
          </View>
        </Touchable>
        <AppText variant="secondary" color="textSecondary">
          Best {formatNumber(best)}
        </AppText>
      </View>
      {pausePeriod && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {describeAway(pausePeriod, today)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.tight},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.gap,
  },
  target: {maxWidth: '100%', justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  label: {flexShrink: 1},
});
