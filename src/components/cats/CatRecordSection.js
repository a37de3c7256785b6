import {useSelector} from 'react-redux';
import {describeEntryForCat} from '../../domain/describeEntry';
import {useOverlay} from '../../hooks/useOverlay';
import {selectToday, selectWeightFormat} from '../../store/selectors';
import {formatNumber} from '../../utils/formatText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import PlaceholderCard from '../common/PlaceholderCard';
import SectionHeader from '../common/SectionHeader';
import TextButton from '../common/TextButton';
import EntryRow, {SHEETS_BY_TYPE} from '../history/EntryRow';

const MAX_ROW_COUNT = 3;

// Lists only the latest records, so that the next section stays in reach.
export default function CatRecordSection({
  catId,
  type,
  records,
  title,
  addLabel,
  emptyText,
  onSeeAll,
}) {
  const showOverlay = useOverlay();
  const today = useSelector(selectToday);
  const weightFormat = useSelector(selectWeightFormat);
  const entries = records
    .slice(0, MAX_ROW_COUNT)
    .map(record => ({type, record}));

  return (
    <>
      <SectionHeader title={title}>
        <TextButton
          label="Add"
          aria-label={addLabel}
          onPress={() => showOverlay(SHEETS_BY_TYPE[type], {catId})}
        />
      </SectionHeader>
      {entries.length === 0 ? (
        <PlaceholderCard text={emptyText} />
      ) : (
        <ListCard>
          {entries.map(entry => (
            <EntryRow
              key={entry.record.id}
              entry={entry}
              {...describeEntryForCat(entry, {today, weightFormat})}
            />
          ))}
          {records.length > MAX_ROW_COUNT && (
            <ListRow
              title={`See all ${formatNumber(records.length)} ${title.toLowerCase()}`}
              hasChevron
              onPress={() => onSeeAll(type)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
