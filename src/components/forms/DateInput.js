import {useSelector} from 'react-redux';
import {useDateTimePicker} from '../../hooks/useDateTimePicker';
import {selectToday} from '../../store/selectors';
import {formatShortRelativeDate} from '../../utils/formatDate';
import PickerInput from './PickerInput';

export default function DateInput({
  label,
  value,
  error,
  isOptional,
  onChange,
  ...limits
}) {
  const today = useSelector(selectToday);
  const {pickDate} = useDateTimePicker();
  return (
    <PickerInput
      label={label}
      text={value && formatShortRelativeDate(value, today)}
      icon="calendar"
      error={error}
      onPress={() => pickDate({title: label, value, onChange, ...limits})}
      onClear={isOptional && value ? () => onChange(null) : undefined}
    />
  );
}
