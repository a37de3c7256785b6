import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {describeLastScoop} from '../../domain/describeBox';
import {calculateFill, isReadyForScoop} from '../../domain/freshness';
import {isFullChangeDay} from '../../domain/fullChange';
import {selectNow, selectToday} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import {joinSpokenParts} from '../../utils/formatText';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import BoxRing from '../ring/BoxRing';

export default function FocusBoxCard({box, onPress}) {
  const now = useSelector(selectNow);
  const hasBadge = isFullChangeDay(box, useSelector(selectToday));
  const isReady = isReadyForScoop(calculateFill(box, now));
  const lastScoopText = describeLastScoop(box, now);
  return (
    <Card
      aria-label={joinSpokenParts(
        'Needs you most',
        box.name,
        lastScoopText,
        hasBadge && 'Full change',
      )}
      isHighlighted={isReady}
      onPress={onPress}
      style={styles.card}>
      <BoxRing box={box} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText
            variant="caption"
            color={isReady ? 'accent' : 'textSecondary'}>
            Needs you most
          </AppText>
          <AppText variant="section">{box.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {lastScoopText}
          </AppText>
        </View>
        {hasBadge && <Badge label="Full change" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  text: {flexGrow: 1, maxWidth: '100%', gap: 1},
});
