import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import HeaderIconButton from '../components/common/HeaderIconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import DayList from '../components/history/DayList';
import HistoryFilters from '../components/history/HistoryFilters';
import ScoopedEarlierButton from '../components/history/ScoopedEarlierButton';
import Journal from '../components/illustrations/Journal';
import {
  NO_FILTER,
  listHistoryDays,
  listHistoryMonths,
  normalizeFilter,
} from '../domain/history';
import {selectHousehold} from '../store/selectors';

const FIRST_PAGE_ENTRY_COUNT = 60;

const NoHistory = () => (
  <EmptyState
    Illustration={Journal}
    title="Your care history will appear here."
    message="It begins with your next scoop."
  />
);

const NoMatch = ({onClear}) => (
  <EmptyState
    Illustration={Journal}
    title="Nothing matches"
    message="Try another cat, box or type.">
    <Button label="Clear filters" mode="outlined" onPress={onClear} />
  </EmptyState>
);

export default function HistoryScreen({navigation, route}) {
  const household = useSelector(selectHousehold);
  const [selection, setSelection] = useState(route.params ?? NO_FILTER);
  const [entryCount, setEntryCount] = useState(FIRST_PAGE_ENTRY_COUNT);

  const filter = useMemo(
    () => normalizeFilter(household, selection),
    [household, selection],
  );
  const {days, isComplete} = useMemo(
    () => listHistoryDays(household, filter, entryCount),
    [household, filter, entryCount],
  );
  const hasHistory = listHistoryMonths(household).length > 0;

  const changeFilter = nextFilter => {
    setSelection(nextFilter);
    setEntryCount(FIRST_PAGE_ENTRY_COUNT);
  };

  // Doubling keeps the total work linear in the distance scrolled.
  const loadMore = () => setEntryCount(entryCount * 2);

  return (
    <Screen>
      <ScreenHeader title="History">
        <ScoopedEarlierButton />
        <HeaderIconButton
          icon="calendar"
          label="Calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
      </ScreenHeader>
      {hasHistory && <HistoryFilters filter={filter} onChange={changeFilter} />}
      <DayList
        key={JSON.stringify(filter)}
        days={days}
        onEndReached={isComplete ? undefined : loadMore}
        ListEmptyComponent={
          hasHistory ? (
            <NoMatch onClear={() => changeFilter(NO_FILTER)} />
          ) : (
            <NoHistory />
          )
        }
      />
    </Screen>
  );
}
