import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ENTRY_TYPE_LABELS} from '../../domain/history';
import {useOverlay} from '../../hooks/useOverlay';
import {selectBoxes, selectCats} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import Chip from '../common/Chip';
import OptionSheet from '../overlays/OptionSheet';

const TYPE_OPTIONS = Object.entries(ENTRY_TYPE_LABELS).map(
  ([value, label]) => ({value, label: `${label}s`}),
);

const toOption = ({id, name, archived}) => ({
  value: id,
  label: archived ? `${name} (archived)` : name,
});

function FilterChip({title, allLabel, options, value, onSelect}) {
  const showOverlay = useOverlay();
  const allOptions = [{value: null, label: allLabel}, ...options];
  return (
    <View style={styles.chip}>
      <Chip
        label={allOptions.find(option => option.value === value).label}
        accessibilityHint={title}
        trailingIcon="expand"
        maxLineCount={1}
        isSelected={value !== null}
        onPress={() =>
          showOverlay(OptionSheet, {
            title,
            options: allOptions,
            value,
            onSelect,
          })
        }
      />
    </View>
  );
}

export default function HistoryFilters({filter, onChange}) {
  const boxes = useSelector(selectBoxes);
  const cats = useSelector(selectCats);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      <FilterChip
        title="Filter by cat"
        allLabel="All cats"
        options={cats.map(toOption)}
        value={filter.catId}
        onSelect={catId => onChange({...filter, catId})}
      />
      <FilterChip
        title="Filter by box"
        allLabel="All boxes"
        options={boxes.map(toOption)}
        value={filter.boxId}
        onSelect={boxId => onChange({...filter, boxId})}
      />
      <FilterChip
        title="Filter by type"
        allLabel="All types"
        options={TYPE_OPTIONS}
        value={filter.type}
        onSelect={type => onChange({...filter, type})}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.small, paddingHorizontal: spacing.gutter},
  chip: {maxWidth: 220},
});
