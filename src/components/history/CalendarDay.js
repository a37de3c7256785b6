import {StyleSheet, View} from 'react-native';
import {DAY_STATUS} from '../../domain/streak';
import {colors, radii} from '../../styles/theme';
import {formatWeekdayDate} from '../../utils/formatDate';
import {joinSpokenParts} from '../../utils/formatText';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import {MARKERS_BY_STATUS} from './DayHeader';

export const dayStatusStyles = StyleSheet.create({
  [DAY_STATUS.fresh]: {backgroundColor: colors.accent},
  [DAY_STATUS.away]: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
});

const getTextColor = (status, isFuture) => {
  if (status === DAY_STATUS.fresh) {
    return 'surface';
  }
  return isFuture ? 'textSecondary' : 'textPrimary';
};

export default function CalendarDay({day, today, isSelected, onPress}) {
  const {date, status} = day;
  const isFuture = date > today;
  return (
    <Touchable
      aria-label={joinSpokenParts(
        formatWeekdayDate(date, today),
        MARKERS_BY_STATUS[status]?.label,
        isSelected && 'Selected',
      )}
      disabled={isFuture}
      onPress={onPress}
      style={styles.cell}>
      <View style={[styles.outline, isSelected && styles.selected]}>
        <View style={[styles.circle, dayStatusStyles[status]]}>
          <AppText
            variant={isFuture ? 'body' : 'label'}
            color={getTextColor(status, isFuture)}
            maxFontSizeMultiplier={1.3}>
            {Number(date.slice(-2))}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  selected: {borderColor: colors.textPrimary},
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
  },
});
