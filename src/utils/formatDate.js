import dayjs from 'dayjs';
import {formatCount} from './formatText';
import {
  HOUR_MS,
  MINUTE_MS,
  countDaysBetween,
  countMonthsBetween,
} from './localDate';

const MAX_DAYS_WITHOUT_YEAR = 60;
const NAMES_BY_DAY_OFFSET = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

const findRelativeName = (date, today) =>
  NAMES_BY_DAY_OFFSET[countDaysBetween(today, date)];

const isYearImplied = (date, today) =>
  date.slice(0, 4) === today.slice(0, 4) ||
  Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;

const formatWithOptionalYear = (date, today, pattern) =>
  dayjs(date).format(isYearImplied(date, today) ? pattern : `${pattern} YYYY`);

export const formatFullDate = date => dayjs(date).format('D MMMM YYYY');

export const formatMonth = month => dayjs(`${month}-01`).format('MMMM YYYY');

export const formatDate = (date, today) =>
  formatWithOptionalYear(date, today, 'D MMMM');

export const formatWeekdayDate = (date, today) =>
  formatWithOptionalYear(date, today, 'dddd D MMMM');

export const formatRelativeDate = (date, today) =>
  findRelativeName(date, today) ?? formatDate(date, today);

export const formatShortRelativeDate = (date, today) =>
  findRelativeName(date, today) ?? formatWithOptionalYear(date, today, 'D MMM');

export const formatDateInSentence = (date, today) =>
  findRelativeName(date, today)?.toLowerCase() ?? formatDate(date, today);

export const formatDayHeading = (date, today) =>
  findRelativeName(date, today) ?? formatWeekdayDate(date, today);

export const formatTime = (time, uses24HourClock) =>
  uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm A');

export const formatElapsedTime = (elapsedMs, {isShort = false} = {}) => {
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  const hourCount = Math.floor(elapsedMs / HOUR_MS);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return isShort
      ? `${minuteCount} min ago`
      : `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (hourCount <= 72) {
    return isShort
      ? `${hourCount} h ago`
      : `${formatCount(hourCount, 'hour')} ago`;
  }
  return `${Math.floor(hourCount / 24)} days ago`;
};

export const formatAge = (birthDate, today) => {
  const dayCount = countDaysBetween(birthDate, today);
  const monthCount = countMonthsBetween(birthDate, today);
  if (dayCount < 1) {
    return 'Born today';
  }
  if (dayCount < 7) {
    return formatCount(dayCount, 'day');
  }
  if (monthCount < 4) {
    return formatCount(Math.floor(dayCount / 7), 'week');
  }
  if (monthCount < 12) {
    return formatCount(monthCount, 'month');
  }
  if (monthCount > 12 && monthCount < 24) {
    return `1 year ${formatCount(monthCount - 12, 'month')}`;
  }
  return formatCount(Math.floor(monthCount / 12), 'year');
};
