import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import HeaderIconButton from '../common/HeaderIconButton';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Field from './Field';
import {inputStyles} from './inputStyles';

// Looks like a text input and opens a picker. With onClear, a clear button
// replaces the icon.
export default function PickerInput({
  label,
  text,
  icon,
  error,
  onPress,
  onClear,
}) {
  const displayedText = text ?? 'Not set';
  return (
    <Field label={label} error={error}>
      <View style={[inputStyles.frame, error && inputStyles.invalid]}>
        <Touchable
          aria-label={`${label}, ${displayedText}`}
          onPress={onPress}
          style={styles.button}>
          <AppText
            variant="input"
            color={text ? 'textPrimary' : 'textSecondary'}
            style={layout.fill}>
            {displayedText}
          </AppText>
          {!onClear && <Icon name={icon} color="textSecondary" size={18} />}
        </Touchable>
        {onClear && (
          <HeaderIconButton
            icon="close"
            label={`Clear ${label}`}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingVertical: spacing.small,
  },
});
