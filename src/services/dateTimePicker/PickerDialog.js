import {Pressable, StyleSheet, Text, View} from 'react-native';
import {Button} from 'react-native-paper';
import {colors, radii, spacing, typography} from '../../styles/theme';

// iOS pickers are inline views, so this presents one with Cancel and Done.
export default function PickerDialog({title, onCancel, onDone, children}) {
  const renderButton = (label, onPress) => (
    <Button
      contentStyle={styles.button}
      labelStyle={typography.button}
      maxFontSizeMultiplier={1.7}
      onPress={onPress}>
      {label}
    </Button>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={styles.backdrop}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onCancel}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.dialog}>
        <Text role="heading" maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          {renderButton('Cancel', onCancel)}
          {renderButton('Done', onDone)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    minWidth: 288,
    maxWidth: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  title: {
    ...typography.header,
    margin: 20,
    marginBottom: spacing.small,
    color: colors.textPrimary,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    padding: spacing.small,
  },
  button: {minHeight: 48},
});
