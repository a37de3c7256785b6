import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {spacing} from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const MIN_TEXT_WIDTH = 160;

export default function FullChangeBanner({onDone}) {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <Card isHighlighted style={styles.card}>
      <View style={[styles.text, {flexBasis}]}>
        <ListRow
          icon="fullChange"
          title="Full-change day"
          subtitle="Whenever you have a moment."
        />
      </View>
      <Button label="Done" onPress={onDone} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: {flexGrow: 1, flexShrink: 1},
  button: {marginVertical: 6},
});
