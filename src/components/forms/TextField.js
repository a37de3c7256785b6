import {useController} from 'react-hook-form';
import Field from './Field';
import Input from './Input';

export default function TextField({form, name, label, ...inputProps}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        {...inputProps}
      />
    </Field>
  );
}
