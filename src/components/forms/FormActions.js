import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';

// An invalid field can be scrolled out of view, so a refusal also shows here.
export default function FormActions({form, onDelete, style}) {
  return (
    <View style={[styles.container, style]}>
      {form.hasErrors && (
        <AppText
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}>
          Not saved yet. Check the marked field.
        </AppText>
      )}
      <View style={styles.buttons}>
        {onDelete && (
          <Button label="Delete" mode="outlined" onPress={onDelete} />
        )}
        <Button label="Save" onPress={form.submitForm} style={layout.fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.small},
  buttons: {flexDirection: 'row', gap: spacing.gap},
});
