// A local date is a 'YYYY-MM-DD' string, a month is 'YYYY-MM' and a time is
// 'HH:mm'. All three sort as strings and never pass through UTC.
import dayjs from 'dayjs';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padNumber = (value, length = 2) => String(value).padStart(length, '0');

// This, toLocalTime and addDaysToInstant run for each box or event, so they use
// Date, which is several times faster than dayjs.
export const toLocalDate = instant => {
  const date = new Date(instant);
  const year = padNumber(date.getFullYear(), 4);
  return `${year}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
};

export const toLocalTime = instant => {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
};

export const toIsoString = instant => new Date(instant).toISOString();

export const toEpochMs = (date, time = '12:00') =>
  dayjs(`${date}T${time}`).valueOf();

export const toMonth = date => date.slice(0, 7);

// Returns epoch milliseconds at the same wall-clock time.
export const addDaysToInstant = (instant, dayCount) => {
  const result = new Date(instant);
  return result.setDate(result.getDate() + dayCount);
};

export const addDays = (date, dayCount) =>
  toLocalDate(addDaysToInstant(toEpochMs(date), dayCount));

export const addMonths = (date, monthCount) =>
  toLocalDate(dayjs(date).add(monthCount, 'month'));

export const shiftMonth = (month, monthCount) =>
  toMonth(addMonths(`${month}-01`, monthCount));

export const countDaysBetween = (startDate, endDate) =>
  Math.round((toEpochMs(endDate) - toEpochMs(startDate)) / DAY_MS);

export const countMonthsBetween = (startDate, endDate) =>
  dayjs(toEpochMs(endDate)).diff(toEpochMs(startDate), 'month');

export const getWeekdayIndexFromMonday = date => (dayjs(date).day() + 6) % 7;

export const listDatesInMonth = month =>
  Array.from(
    {length: dayjs(`${month}-01`).daysInMonth()},
    (_, index) => `${month}-${padNumber(index + 1)}`,
  );

// Steps by month because one dayjs call per day is slow over years of dates.
export const listDatesBetween = (firstDate, lastDate) => {
  const dates = [];
  let month = toMonth(firstDate);
  while (firstDate <= lastDate && month <= toMonth(lastDate)) {
    dates.push(...listDatesInMonth(month));
    month = shiftMonth(month, 1);
  }
  return dates.filter(date => date >= firstDate && date <= lastDate);
};
