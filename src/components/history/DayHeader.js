import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {DAY_STATUS, getDayStatus} from '../../domain/streak';
import {selectHousehold, selectToday} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import {formatDayHeading} from '../../utils/formatDate';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export const MARKERS_BY_STATUS = {
  [DAY_STATUS.fresh]: {label: 'Fresh day', icon: 'sparkles', color: 'accent'},
  [DAY_STATUS.away]: {label: 'Away', icon: 'away', color: 'textSecondary'},
};

export default function DayHeader({date}) {
  const today = useSelector(selectToday);
  const household = useSelector(selectHousehold);
  const marker = MARKERS_BY_STATUS[getDayStatus(household, date)];
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label">
        {formatDayHeading(date, today)}
      </AppText>
      {marker && (
        <View style={styles.marker}>
          <Icon name={marker.icon} color={marker.color} size={14} />
          <AppText variant="caption" color={marker.color}>
            {marker.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingTop: spacing.gutter,
    paddingBottom: 10,
  },
  marker: {flexDirection: 'row', alignItems: 'center', gap: spacing.tight},
});
