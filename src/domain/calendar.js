import {splitIntoChunks} from '../utils/collections';
import {
  getWeekdayIndexFromMonday,
  listDatesInMonth,
  toMonth,
} from '../utils/localDate';
import {listHistoryMonths} from './history';
import {getLastDate} from './periods';
import {DAY_STATUS, findFirstActiveDate, getDayStatus} from './streak';

const DAYS_PER_WEEK = 7;

// Each week runs Monday to Sunday, with null for a day outside the month.
export const buildCalendarMonth = (household, month) => {
  const days = listDatesInMonth(month).map(date => ({
    date,
    status: getDayStatus(household, date),
  }));
  const leadingCount = getWeekdayIndexFromMonday(days[0].date);
  const trailingCount =
    DAYS_PER_WEEK - 1 - getWeekdayIndexFromMonday(days.at(-1).date);
  const cells = [
    ...Array(leadingCount).fill(null),
    ...days,
    ...Array(trailingCount).fill(null),
  ];
  return {
    weeks: splitIntoChunks(cells, DAYS_PER_WEEK),
    freshDayCount: days.filter(day => day.status === DAY_STATUS.fresh).length,
  };
};

export const calculateCalendarRange = (household, today) => {
  const dates = [
    today,
    findFirstActiveDate(household.boxes) ?? today,
    ...household.pausePeriods.map(period => period.startDate),
    ...household.pausePeriods.map(getLastDate),
  ];
  const months = [...dates.map(toMonth), ...listHistoryMonths(household)];
  months.sort();
  return {firstMonth: months[0], lastMonth: months.at(-1)};
};
