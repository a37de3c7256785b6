import {useDispatch, useSelector} from 'react-redux';
import {HEALTH_NOTE, TAG_LABELS} from '../../domain/catRecords';
import {createHealthNoteFormSchema} from '../../domain/validation/formSchemas';
import {formatWeightValue} from '../../domain/weight';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {selectToday, selectWeightFormat} from '../../store/selectors';
import {deleteCatRecord, saveCatRecord} from '../../store/thunks/catThunks';
import Columns from '../common/Columns';
import ChoiceChips from '../forms/ChoiceChips';
import DateField from '../forms/DateField';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

const TAG_OPTIONS = Object.entries(TAG_LABELS).map(([value, label]) => ({
  value,
  label,
}));

// Edits record, or adds a note for catId when record is undefined.
export default function HealthNoteSheet({
  record,
  catId = record.catId,
  onClose,
}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const weightFormat = useSelector(selectWeightFormat);
  const initialWeight = record?.weightKg
    ? formatWeightValue(record.weightKg, weightFormat)
    : '';

  const form = useValidatedForm({
    schema: createHealthNoteFormSchema(today, weightFormat.unit),
    defaultValues: {
      tag: record?.tag ?? null,
      date: record?.date ?? today,
      weight: initialWeight,
      text: record?.text ?? '',
    },
    onSave: fields => {
      // The field shows a rounded value, so an unedited weight is kept as stored.
      const isWeightUnedited =
        fields.weightKg !== null && form.watchField('weight') === initialWeight;
      const weightKg = isWeightUnedited ? record.weightKg : fields.weightKg;
      dispatch(
        saveCatRecord(HEALTH_NOTE, {
          id: record?.id,
          catId,
          ...fields,
          weightKg,
        }),
      );
      onClose();
    },
  });
  const tag = form.watchField('tag');

  return (
    <FormSheet
      title="Health note"
      form={form}
      onDelete={
        record && (() => dispatch(deleteCatRecord(HEALTH_NOTE, record.id)))
      }
      onClose={onClose}>
      <ChoiceChips
        label="Tag"
        options={TAG_OPTIONS}
        value={tag}
        onChange={value => form.setField('tag', value === tag ? null : value)}
      />
      <Columns>
        <DateField form={form} name="date" label="Date" maximumDate={today} />
        {tag === 'weight' && (
          <TextField
            form={form}
            name="weight"
            label="Weight"
            aria-label={`Weight in ${weightFormat.unit}`}
            inputMode="decimal"
            suffix={weightFormat.unit}
          />
        )}
      </Columns>
      <TextField
        form={form}
        name="text"
        label="Note"
        placeholder={tag === 'weight' ? 'Optional' : 'What did you notice?'}
        multiline
      />
    </FormSheet>
  );
}
