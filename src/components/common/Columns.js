import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {spacing} from '../../styles/theme';

// Equal columns that stack when one would be narrower than minWidth, which
// grows with the phone's text size.
export default function Columns({minWidth = 130, children}) {
  const flexBasis = minWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  column: {flexGrow: 1, flexShrink: 1},
});
