import {useController} from 'react-hook-form';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Field from './Field';

// The field's value is a list of ids from records, which are cats or boxes.
export default function MultiSelectField({form, name, label, records}) {
  const {field, fieldState} = useController({control: form.control, name});
  const isSelected = id => field.value.includes(id);
  const toggleId = id =>
    field.onChange(
      isSelected(id)
        ? field.value.filter(selectedId => selectedId !== id)
        : [...field.value, id],
    );

  if (records.length === 0) {
    return null;
  }
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup>
        {records.map(record => (
          <Chip
            key={record.id}
            role="checkbox"
            aria-checked={isSelected(record.id)}
            label={record.name}
            icon={isSelected(record.id) ? 'check' : 'add'}
            isSelected={isSelected(record.id)}
            onPress={() => toggleId(record.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
