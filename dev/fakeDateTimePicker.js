import {useState} from 'react';
import PickerDialog from '../src/services/dateTimePicker/PickerDialog';
import {toEpochMs, toLocalDate, toLocalTime} from '../src/utils/localDate';

// Input edits a 'YYYY-MM-DD' or 'HH:mm' string through value and onChangeText.
export const createFakeDateTimePicker = Input =>
  function FakeDateTimePicker({mode, title, value, onConfirm, onClose}) {
    const isDate = mode === 'date';
    const [text, setText] = useState(
      isDate ? toLocalDate(value) : toLocalTime(value),
    );

    const handleDone = () => {
      onClose();
      if (text !== '') {
        const instant = isDate
          ? toEpochMs(text)
          : toEpochMs(toLocalDate(value), text);
        onConfirm(new Date(instant));
      }
    };

    return (
      <PickerDialog title={title} onCancel={onClose} onDone={handleDone}>
        <Input
          aria-label={`Choose a ${mode}`}
          type={mode}
          value={text}
          onChangeText={setText}
        />
      </PickerDialog>
    );
  };
