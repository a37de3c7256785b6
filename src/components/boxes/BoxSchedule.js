import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {calculateFullChangeDueDate} from '../../domain/fullChange';
import {selectToday} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import {formatRelativeDate} from '../../utils/formatDate';
import {toLocalDate} from '../../utils/localDate';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Columns from '../common/Columns';

const ValueCard = ({label, value}) => (
  <Card accessible style={styles.card}>
    <AppText variant="secondary" color="textSecondary">
      {label}
    </AppText>
    <AppText variant="row">{value}</AppText>
  </Card>
);

const describeNextFullChange = (box, today) => {
  if (box.archived) {
    return 'Paused';
  }
  const dueDate = calculateFullChangeDueDate(box);
  return dueDate < today
    ? 'When you’re ready'
    : formatRelativeDate(dueDate, today);
};

export default function BoxSchedule({box}) {
  const today = useSelector(selectToday);
  const lastFullChangeText = box.lastFullChangeAt
    ? formatRelativeDate(toLocalDate(box.lastFullChangeAt), today)
    : 'Not yet';
  return (
    <>
      <Columns>
        <ValueCard
          label="Scoop every"
          value={`${box.scoopIntervalHours} hours`}
        />
        <ValueCard
          label="Full change every"
          value={`${box.fullChangeIntervalDays} days`}
        />
      </Columns>
      <Columns>
        <ValueCard label="Last full change" value={lastFullChangeText} />
        <ValueCard
          label="Next full change"
          value={describeNextFullChange(box, today)}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingVertical: spacing.gap,
    paddingRight: spacing.tight,
  },
});
