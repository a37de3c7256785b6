import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import {parseQuantity} from '../../utils/parseQuantity';
import IconButton from '../common/IconButton';
import Field from './Field';
import Input from './Input';

export default function StepperField({form, name, label, unit, range, hint}) {
  const {field, fieldState} = useController({control: form.control, name});

  const stepValue = step => {
    const value = Math.round(parseQuantity(field.value).value) || 0;
    const nextValue = Math.min(range.max, Math.max(range.min, value + step));
    field.onChange(String(nextValue));
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        <Input
          ref={field.ref}
          aria-label={`${label} (${unit})`}
          inputMode="numeric"
          selectTextOnFocus
          suffix={unit}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
          style={layout.fill}
        />
        <IconButton
          icon="remove"
          label={`Fewer ${unit}`}
          onPress={() => stepValue(-1)}
          style={styles.button}
        />
        <IconButton
          icon="add"
          label={`More ${unit}`}
          onPress={() => stepValue(1)}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.small},
  button: {
    width: 48,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
