import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';

// options is [{value, label}].
export default function ChoiceChips({label, options, value, onChange}) {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
