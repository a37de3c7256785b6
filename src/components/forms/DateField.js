import {useController} from 'react-hook-form';
import DateInput from './DateInput';

export default function DateField({form, name, ...inputProps}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <DateInput
      value={field.value}
      error={fieldState.error?.message}
      onChange={date => form.setField(name, date)}
      {...inputProps}
    />
  );
}
