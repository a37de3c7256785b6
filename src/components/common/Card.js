import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../styles/theme';
import Touchable from './Touchable';

export default function Card({isHighlighted, style, ...props}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.gutter - 1,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentWash,
  },
});
