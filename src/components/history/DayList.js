import {useMemo} from 'react';
import {SectionList} from 'react-native';
import {useSelector} from 'react-redux';
import {describeEntryForDay} from '../../domain/describeEntry';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {
  selectBoxes,
  selectCats,
  selectWeightFormat,
} from '../../store/selectors';
import {layout} from '../../styles/layout';
import {toLocalTime} from '../../utils/localDate';
import ListItem from '../common/ListItem';
import DayHeader from './DayHeader';
import EntryRow from './EntryRow';

// days is [{date, entries}]. Other props go to the SectionList.
export default function DayList({days, ...listProps}) {
  const boxes = useSelector(selectBoxes);
  const cats = useSelector(selectCats);
  const weightFormat = useSelector(selectWeightFormat);
  const formatTime = useTimeFormatter();
  const sections = useMemo(
    () => days.map(day => ({key: day.date, data: day.entries})),
    [days],
  );

  const renderEntry = ({item: entry, index, section}) => (
    <ListItem index={index} count={section.data.length}>
      <EntryRow
        entry={entry}
        value={entry.record.at && formatTime(toLocalTime(entry.record.at))}
        {...describeEntryForDay(entry, {boxes, cats, weightFormat})}
      />
    </ListItem>
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={({type, record}) => `${type}/${record.id}`}
      renderItem={renderEntry}
      renderSectionHeader={({section}) => <DayHeader date={section.key} />}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={layout.listContent}
      {...listProps}
    />
  );
}
