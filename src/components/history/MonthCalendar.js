import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  buildCalendarMonth,
  calculateCalendarRange,
} from '../../domain/calendar';
import {selectHousehold, selectToday} from '../../store/selectors';
import {layout} from '../../styles/layout';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/theme';
import {formatMonth} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatText';
import {shiftMonth} from '../../utils/localDate';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import CalendarDay, {dayStatusStyles} from './CalendarDay';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const LegendItem = ({label, markerStyle}) => (
  <View style={styles.legendItem}>
    <View style={[styles.legendMarker, markerStyle]} />
    <AppText variant="secondary" color="textSecondary">
      {label}
    </AppText>
  </View>
);

export default function MonthCalendar({
  month,
  selectedDate,
  onMonthChange,
  onDateSelect,
}) {
  const household = useSelector(selectHousehold);
  const today = useSelector(selectToday);
  const {weeks, freshDayCount} = buildCalendarMonth(household, month);
  const {firstMonth, lastMonth} = calculateCalendarRange(household, today);

  const renderDay = (day, index) =>
    day === null ? (
      <View key={index} style={styles.blankCell} />
    ) : (
      <CalendarDay
        key={index}
        day={day}
        today={today}
        isSelected={day.date === selectedDate}
        onPress={() => onDateSelect(day.date)}
      />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="back"
          label="Previous month"
          disabled={month <= firstMonth}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <AppText
          role="heading"
          variant="section"
          align="center"
          style={layout.fill}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="forward"
          label="Next month"
          disabled={month >= lastMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={layout.fill}>
            {weekday}
          </AppText>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
      <View style={styles.legend}>
        <LegendItem
          label={formatCount(freshDayCount, 'fresh day')}
          markerStyle={dayStatusStyles.fresh}
        />
        <LegendItem label="Away" markerStyle={dayStatusStyles.away} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the card extends into the gutters to fit seven targets.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE + 2,
    paddingHorizontal: 0,
    paddingTop: spacing.tight,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  // Yoga gives flex items equal widths only when their minWidth is equal.
  blankCell: {flex: 1, minWidth: MIN_TOUCH_SIZE},
  weekdays: {marginVertical: spacing.tight},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.section,
    marginTop: spacing.small,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  legendMarker: {width: 14, height: 14, borderRadius: radii.round},
});
