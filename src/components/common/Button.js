import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {colors, radii, spacing, typography} from '../../styles/theme';

// mode is 'contained', 'outlined' or 'text'.
export default function Button({label, mode = 'contained', style, ...props}) {
  return (
    <PaperButton
      mode={mode}
      textColor={mode === 'outlined' ? colors.textPrimary : undefined}
      maxFontSizeMultiplier={1.7}
      style={[styles.button, style]}
      contentStyle={mode === 'outlined' ? styles.outlined : styles.borderless}
      labelStyle={styles.label}
      {...props}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radii.control},
  borderless: {minHeight: 48},
  outlined: {minHeight: 46},
  label: {...typography.button, marginHorizontal: spacing.gutter},
});
