import {useDispatch, useSelector} from 'react-redux';
import {FULL_CHANGE, SCOOP} from '../../domain/careEvents';
import {ENTRY_TYPE_LABELS} from '../../domain/history';
import {createEarlierCareFormSchema} from '../../domain/validation/formSchemas';
import {useServices} from '../../hooks/useServices';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {selectActiveBoxes, selectNow} from '../../store/selectors';
import {logEarlierCare} from '../../store/thunks/careThunks';
import {
  HOUR_MS,
  addDays,
  toEpochMs,
  toLocalDate,
  toLocalTime,
} from '../../utils/localDate';
import ChoiceChips from '../forms/ChoiceChips';
import Field from '../forms/Field';
import FormSheet from '../forms/FormSheet';
import MultiSelectField from '../forms/MultiSelectField';
import EventTimeFields from './EventTimeFields';

const TYPE_OPTIONS = [SCOOP, FULL_CHANGE].map(value => ({
  value,
  label: ENTRY_TYPE_LABELS[value],
}));

const listTimePresets = now => {
  const today = toLocalDate(now);
  return [
    {label: 'Last night', value: toEpochMs(addDays(today, -1), '21:00')},
    {label: 'This morning', value: toEpochMs(today, '08:00')},
  ].filter(preset => preset.value <= now);
};

export default function ScoopedEarlierSheet({onClose}) {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const boxes = useSelector(selectActiveBoxes);
  const now = useSelector(selectNow);

  const form = useValidatedForm({
    schema: createEarlierCareFormSchema(clock.now),
    defaultValues: {
      type: SCOOP,
      date: toLocalDate(now - HOUR_MS),
      time: toLocalTime(now - HOUR_MS),
      boxIds: boxes.map(box => box.id),
    },
    onSave: care => {
      dispatch(logEarlierCare(care));
      onClose();
    },
  });

  const applyPreset = instant => {
    form.setField('date', toLocalDate(instant));
    form.setField('time', toLocalTime(instant));
  };

  return (
    <FormSheet title="Scooped earlier" form={form} onClose={onClose}>
      <ChoiceChips
        label="When"
        options={listTimePresets(now)}
        value={toEpochMs(form.watchField('date'), form.watchField('time'))}
        onChange={applyPreset}
      />
      <EventTimeFields form={form} />
      <Field label="Type">
        <ChoiceChips
          label="Type"
          options={TYPE_OPTIONS}
          value={form.watchField('type')}
          onChange={type => form.setField('type', type)}
        />
      </Field>
      <MultiSelectField
        form={form}
        name="boxIds"
        label="Boxes"
        records={boxes}
      />
    </FormSheet>
  );
}
