// A period is {startDate, endDate} in local dates. endDate is exclusive, and
// null while the period is open.
import {compareValues, countLeadingMatches} from '../utils/collections';
import {addDays} from '../utils/localDate';

export const hasPeriodEnded = ({endDate}, date) =>
  endDate !== null && endDate <= date;

// periods must be sorted and disjoint, as normalizePeriods returns them.
export const findPeriodAt = (periods, date) => {
  const index = countLeadingMatches(periods, period =>
    hasPeriodEnded(period, date),
  );
  return periods[index]?.startDate <= date ? periods[index] : undefined;
};

export const isDateInPeriods = (periods, date) =>
  findPeriodAt(periods, date) !== undefined;

export const getLastDate = period => addDays(period.endDate, -1);

const isEndBefore = ({endDate}, date) =>
  endDate !== null && (date === null || endDate < date);

// Sorts periods, drops empty ones and joins those that overlap or touch.
export const normalizePeriods = periods => {
  const sortedPeriods = periods
    .filter(({startDate, endDate}) => endDate === null || startDate < endDate)
    .sort((left, right) => compareValues(left.startDate, right.startDate));
  const mergedPeriods = [];
  for (const period of sortedPeriods) {
    const previous = mergedPeriods.at(-1);
    if (!previous || isEndBefore(previous, period.startDate)) {
      mergedPeriods.push({...period});
    } else if (isEndBefore(previous, period.endDate)) {
      previous.endDate = period.endDate;
    }
  }
  return mergedPeriods;
};
