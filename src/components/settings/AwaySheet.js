import {useDispatch, useSelector} from 'react-redux';
import {getLastDate} from '../../domain/periods';
import {awayFormSchema} from '../../domain/validation/formSchemas';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {selectToday} from '../../store/selectors';
import {deleteAwayDays, saveAwayDays} from '../../store/thunks/awayThunks';
import {addDays} from '../../utils/localDate';
import Columns from '../common/Columns';
import DateField from '../forms/DateField';
import FormSheet from '../forms/FormSheet';

// Edits period, or adds one when it is undefined.
export default function AwaySheet({period, onClose}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);

  const form = useValidatedForm({
    schema: awayFormSchema,
    defaultValues: period
      ? {firstDate: period.startDate, lastDate: getLastDate(period)}
      : {firstDate: today, lastDate: addDays(today, 2)},
    onSave: newPeriod => {
      dispatch(saveAwayDays(newPeriod, period?.startDate));
      onClose();
    },
  });

  const changeFirstDate = date => {
    form.setField('firstDate', date);
    if (date > form.watchField('lastDate')) {
      form.setField('lastDate', date);
    }
  };

  return (
    <FormSheet
      title="Away days"
      form={form}
      onDelete={period && (() => dispatch(deleteAwayDays(period.startDate)))}
      onClose={onClose}>
      <Columns>
        <DateField
          form={form}
          name="firstDate"
          onChange={changeFirstDate}
          label="First day"
        />
        <DateField form={form} name="lastDate" label="Last day" />
      </Columns>
    </FormSheet>
  );
}
