import {useSelector} from 'react-redux';
import {selectLocale, selectToday} from '../store/selectors';
import {toEpochMs, toLocalDate, toLocalTime} from '../utils/localDate';
import {useOverlay} from './useOverlay';
import {useServices} from './useServices';

const toDateObject = (date, time) => date && new Date(toEpochMs(date, time));

// Opens the platform's picker, converting between its Date objects and the
// app's 'YYYY-MM-DD' and 'HH:mm' strings.
export const useDateTimePicker = () => {
  const {DateTimePicker} = useServices();
  const showOverlay = useOverlay();
  const today = useSelector(selectToday);
  const {uses24HourClock} = useSelector(selectLocale);

  const pickDate = ({title, value, minimumDate, maximumDate, onChange}) =>
    showOverlay(DateTimePicker, {
      mode: 'date',
      title,
      value: toDateObject(value ?? today),
      minimumDate: toDateObject(minimumDate, '00:00'),
      maximumDate: toDateObject(maximumDate, '23:59'),
      onConfirm: date => onChange(toLocalDate(date)),
    });

  const pickTime = ({title, value, onChange}) =>
    showOverlay(DateTimePicker, {
      mode: 'time',
      title,
      value: toDateObject(today, value),
      uses24HourClock,
      onConfirm: date => onChange(toLocalTime(date)),
    });

  return {pickDate, pickTime};
};
