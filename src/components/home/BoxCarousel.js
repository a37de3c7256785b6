import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {describeLastScoop} from '../../domain/describeBox';
import {calculateFill, describeRing} from '../../domain/freshness';
import {useFontScale} from '../../hooks/useFontScale';
import {selectActiveBoxes, selectNow} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import {joinSpokenParts} from '../../utils/formatText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import BoxRing from '../ring/BoxRing';

const CARD_WIDTH = 108;

function BoxCard({box, onPress}) {
  const now = useSelector(selectNow);
  const width = CARD_WIDTH * Math.min(2, Math.max(1, useFontScale()));
  return (
    <Card
      aria-label={joinSpokenParts(
        describeRing(box.name, calculateFill(box, now)),
        describeLastScoop(box, now),
      )}
      onPress={onPress}
      style={[styles.card, {width}]}>
      <BoxRing box={box} />
      <AppText
        variant="label"
        align="center"
        numberOfLines={2}
        style={styles.name}>
        {box.name}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {describeLastScoop(box, now, {isShort: true})}
      </AppText>
    </Card>
  );
}

export default function BoxCarousel({onBoxPress}) {
  const boxes = useSelector(selectActiveBoxes);
  return (
    <FlatList
      horizontal
      data={boxes}
      renderItem={({item}) => (
        <BoxCard box={item} onPress={() => onBoxPress(item)} />
      )}
      initialNumToRender={5}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginHorizontal: -spacing.gutter},
  content: {gap: spacing.small, paddingHorizontal: spacing.gutter},
  card: {
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.gap,
  },
  name: {maxWidth: '92%', marginTop: spacing.small, marginBottom: 2},
});
