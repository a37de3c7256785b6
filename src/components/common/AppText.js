import {StyleSheet, Text} from 'react-native';
import {colors, typography} from '../../styles/theme';

// Titles are already large, so they grow less with the phone's text size.
const MAX_SCALE_BY_VARIANT = {display: 1.4, title: 1.4, header: 1.6};

export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}

// In a row, text may shrink below its longest word, which then wraps.
const styles = StyleSheet.create({text: {minWidth: 0}});
