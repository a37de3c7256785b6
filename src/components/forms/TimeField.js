import {useController} from 'react-hook-form';
import {useDateTimePicker} from '../../hooks/useDateTimePicker';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import PickerInput from './PickerInput';

export default function TimeField({form, name, label}) {
  const {field, fieldState} = useController({control: form.control, name});
  const {pickTime} = useDateTimePicker();
  const formatTime = useTimeFormatter();
  return (
    <PickerInput
      label={label}
      text={formatTime(field.value)}
      icon="clock"
      error={fieldState.error?.message}
      onPress={() =>
        pickTime({title: label, value: field.value, onChange: field.onChange})
      }
    />
  );
}
