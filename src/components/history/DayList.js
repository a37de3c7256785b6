import {memo, useMemo} from 'react';
import {SectionList} from 'react-native';
import {useSelector} from 'react-redux';
import {describeEntryForDay} from '../../domain/describeEntry';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {
  selectBoxById,
  selectCatById,
  selectWeightFormat,
} from '../../store/selectors';
import {layout} from '../../styles/layout';
import {toLocalTime} from '../../utils/localDate';
import ListItem from '../common/ListItem';
import DayHeader from './DayHeader';
import EntryRow from './EntryRow';

const selectOwnerName = (state, {boxId, catId}) =>
  (selectBoxById(state, boxId) ?? selectCatById(state, catId))?.name;

// Memoized, because SectionList renders every mounted row again as it scrolls.
const DayListItem = memo(({type, record, index, count}) => {
  const ownerName = useSelector(state => selectOwnerName(state, record));
  const weightFormat = useSelector(selectWeightFormat);
  const formatTime = useTimeFormatter();
  const entry = {type, record};
  return (
    <ListItem index={index} count={count}>
      <EntryRow
        entry={entry}
        title={ownerName}
        subtitle={describeEntryForDay(entry, weightFormat)}
        value={record.at && formatTime(toLocalTime(record.at))}
      />
    </ListItem>
  );
});

const getEntryKey = ({type, record}) => `${type}/${record.id}`;

const renderEntry = ({item, index, section}) => (
  <DayListItem {...item} index={index} count={section.data.length} />
);

const renderDayHeader = ({section}) => <DayHeader date={section.key} />;

// days is [{date, entries}]. Other props go to the SectionList.
export default function DayList({days, ...listProps}) {
  const sections = useMemo(
    () => days.map(day => ({key: day.date, data: day.entries})),
    [days],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      renderSectionHeader={renderDayHeader}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={layout.listContent}
      {...listProps}
    />
  );
}
