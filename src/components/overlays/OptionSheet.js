import Icon from '../common/Icon';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Sheet from './Sheet';

// options is [{value, label}].
export default function OptionSheet({
  title,
  options,
  value,
  onSelect,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={option.value === value && <Icon name="check" />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
