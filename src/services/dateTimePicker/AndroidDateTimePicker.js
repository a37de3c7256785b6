import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

// Opens the system dialog once. The library's component would reopen it, and so
// reset the selection, whenever a callback prop changed.
export default function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  onConfirm,
  onClose,
}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_, date) => {
        onClose();
        onConfirm(date);
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
