import {useSelector} from 'react-redux';
import {selectLocale} from '../store/selectors';
import {formatTime} from '../utils/formatDate';

// Returns a function that formats 'HH:mm' in the phone's 12 or 24 hour setting.
export const useTimeFormatter = () => {
  const {uses24HourClock} = useSelector(selectLocale);
  return time => formatTime(time, uses24HourClock);
};
