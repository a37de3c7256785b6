import {useSelector} from 'react-redux';
import {selectToday} from '../../store/selectors';
import Columns from '../common/Columns';
import DateField from '../forms/DateField';
import TimeField from '../forms/TimeField';

// Two fields, because Android has no combined date and time picker.
export default function EventTimeFields({form}) {
  const today = useSelector(selectToday);
  return (
    <Columns>
      <DateField
        form={form}
        name="date"

        label="Date"
        maximumDate={today}
      />
      <TimeField form={form} name="time" label="Time" />
    </Columns>
  );
}
