import {useDispatch, useSelector} from 'react-redux';
import {VET_VISIT} from '../../domain/catRecords';
import {createVetVisitFormSchema} from '../../domain/validation/formSchemas';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {selectCatVisits, selectToday} from '../../store/selectors';
import {deleteCatRecord, saveCatRecord} from '../../store/thunks/catThunks';
import Columns from '../common/Columns';
import DateField from '../forms/DateField';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

// Edits record, or adds a visit for catId when record is undefined.
export default function VetVisitSheet({record, catId = record.catId, onClose}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [lastVisit] = useSelector(state => selectCatVisits(state, catId));

  const form = useValidatedForm({
    schema: createVetVisitFormSchema(today),
    defaultValues: record ?? {
      date: today,
      clinic: lastVisit?.clinic ?? '',
      reason: '',
      notes: '',
      followUpDate: null,
    },
    onSave: fields => {
      dispatch(saveCatRecord(VET_VISIT, {id: record?.id, catId, ...fields}));
      onClose();
    },
  });

  return (
    <FormSheet
      title="Vet visit"
      form={form}
      onDelete={
        record && (() => dispatch(deleteCatRecord(VET_VISIT, record.id)))
      }
      onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Check-up, booster…"
      />
      <TextField
        form={form}
        name="clinic"
        label="Clinic"
        autoCapitalize="words"
      />
      <Columns>
        <DateField
          form={form}
          name="date"

          label="Date"
          maximumDate={today}
        />
        <DateField
          form={form}
          name="followUpDate"
          label="Follow-up"
          isOptional
        />
      </Columns>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="What did the vet say?"
        multiline
      />
    </FormSheet>
  );
}
