import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {spacing} from '../../styles/theme';
import Button from './Button';
import Card from './Card';
import ListRow from './ListRow';

const MIN_TEXT_WIDTH = 160;

export default function ActionBanner({actionLabel, onAction, ...rowProps}) {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <Card isHighlighted style={styles.card}>
      <View style={[styles.text, {flexBasis}]}>
        <ListRow {...rowProps} />
      </View>
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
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
  // The button grows noticeably only when it wraps onto its own line.
  text: {flexGrow: 100, flexShrink: 1},
  button: {flexGrow: 1, marginVertical: 6},
});
