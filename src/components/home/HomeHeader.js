import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectNow, selectToday} from '../../store/selectors';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/theme';
import {formatWeekdayDate} from '../../utils/formatDate';
import AppText from '../common/AppText';
import ScoopedEarlierButton from '../history/ScoopedEarlierButton';

const getGreeting = hour => {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
};

export default function HomeHeader() {
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  return (
    <View>
      <View style={styles.dateRow}>
        <AppText variant="secondary" color="textSecondary" style={styles.date}>
          {formatWeekdayDate(today, today)}
        </AppText>
        <ScoopedEarlierButton />
      </View>
      <AppText role="heading" variant="title" style={styles.greeting}>
        {getGreeting(new Date(now).getHours())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
  },
  date: {flex: 1, paddingVertical: spacing.gap},
  greeting: {marginTop: -spacing.gap, pointerEvents: 'none'},
});
