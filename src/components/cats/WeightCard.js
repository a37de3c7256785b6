import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  describeWeightChange,
  formatWeight,
  listWeights,
} from '../../domain/weight';
import {buildWeightChart} from '../../domain/weightChart';
import {selectToday, selectWeightFormat} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import WeightChart from './WeightChart';

export default function WeightCard({notes}) {
  const today = useSelector(selectToday);
  const weightFormat = useSelector(selectWeightFormat);
  const weights = useMemo(() => listWeights(notes), [notes]);
  const chart = useMemo(
    () => weights.length > 1 && buildWeightChart(weights, weightFormat.unit),
    [weights, weightFormat.unit],
  );

  if (weights.length === 0) {
    return null;
  }
  const changeText = describeWeightChange(weights, weightFormat, today);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="secondary" color="textSecondary">
          Weight
        </AppText>
        <View style={styles.summary}>
          <AppText variant="header">
            {formatWeight(weights.at(-1).weightKg, weightFormat)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {changeText}
          </AppText>
        </View>
      </View>
      {chart ? (
        <WeightChart
          chart={chart}
          label={`Chart of ${weights.length} weights: ${changeText}`}
          decimalSeparator={weightFormat.decimalSeparator}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          Add another weight to see how it changes.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
