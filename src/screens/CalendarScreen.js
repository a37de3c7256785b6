import {useState} from 'react';
import {useSelector} from 'react-redux';
import PlaceholderCard from '../components/common/PlaceholderCard';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import DayList from '../components/history/DayList';
import MonthCalendar from '../components/history/MonthCalendar';
import {listEntriesOnDate} from '../domain/history';
import {selectHousehold, selectToday} from '../store/selectors';
import {toMonth} from '../utils/localDate';

export default function CalendarScreen() {
  const household = useSelector(selectHousehold);
  const today = useSelector(selectToday);
  const [date, setDate] = useState(today);
  const entries = listEntriesOnDate(household, date);

  const changeMonth = month =>
    setDate(month === toMonth(today) ? today : `${month}-01`);

  return (
    <Screen>
      <ScreenHeader title="Calendar" />
      <DayList
        days={[{date, entries}]}
        ListHeaderComponent={
          <MonthCalendar
            month={toMonth(date)}
            selectedDate={date}
            onMonthChange={changeMonth}
            onDateSelect={setDate}
          />
        }
        ListFooterComponent={
          entries.length === 0 && (
            <PlaceholderCard text="Nothing is logged for this day." />
          )
        }
      />
    </Screen>
  );
}
