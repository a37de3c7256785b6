import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {colors} from '../../styles/theme';
import PickerDialog from './PickerDialog';

export default function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}) {
  const [selectedDate, setSelectedDate] = useState(value);

  const handleDone = () => {
    onClose();
    onConfirm(selectedDate);
  };

  return (
    <PickerDialog title={title} onCancel={onClose} onDone={handleDone}>
      <NativePicker
        testID="native-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.accent}
        themeVariant="dark"
        onValueChange={(_, date) => setSelectedDate(date)}
      />
    </PickerDialog>
  );
}
