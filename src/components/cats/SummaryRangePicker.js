import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {MIN_DATE} from '../../domain/validation/fieldSchemas';
import {selectToday} from '../../store/selectors';
import {layout} from '../../styles/layout';
import Columns from '../common/Columns';
import ChoiceChips from '../forms/ChoiceChips';
import DateInput from '../forms/DateInput';

// presets is [{value: firstDate, label}]. Moving one end of range past the other
// moves both.
export default function SummaryRangePicker({presets, range, onChange}) {
  const today = useSelector(selectToday);
  const {firstDate, lastDate} = range;
  const limits = {minimumDate: MIN_DATE, maximumDate: today};
  return (
    <View style={layout.cardGap}>
      <ChoiceChips
        label="Period"
        options={presets}
        value={lastDate === today ? firstDate : null}
        onChange={date => onChange({firstDate: date, lastDate: today})}
      />
      <Columns>
        <DateInput
          {...limits}
          label="From"
          value={firstDate}
          onChange={date =>
            onChange({
              firstDate: date,
              lastDate: date > lastDate ? date : lastDate,
            })
          }
        />
        <DateInput
          {...limits}
          label="To"
          value={lastDate}
          onChange={date =>
            onChange({
              firstDate: date < firstDate ? date : firstDate,
              lastDate: date,
            })
          }
        />
      </Columns>
    </View>
  );
}
