import {useController} from 'react-hook-form';
import DateInput from './DateInput';

// dependentName is a field whose error can change with this date.
export default function DateField({form, name, dependentName, ...inputProps}) {
  const {field, fieldState} = useController({
    control: form.control,
    name,
    rules: {deps: dependentName},
  });
  return (
    <DateInput
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...inputProps}
    />
  );
}
