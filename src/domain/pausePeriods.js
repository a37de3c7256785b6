import {findMinimum} from '../utils/collections';
import {formatDate} from '../utils/formatDate';
import {findPeriodAt, getLastDate, normalizePeriods} from './periods';
import {invalidateStreakCache} from './streak';

// Pause periods never overlap, so startDate identifies one.
const omitPeriod = (periods, startDate) =>
  periods.filter(period => period.startDate !== startDate);

const setPausePeriods = (household, periods, firstChangedDate) => ({
  ...invalidateStreakCache(household, firstChangedDate),
  pausePeriods: normalizePeriods(periods),
});

export const savePausePeriod = (household, {period, replacedStartDate}) =>
  setPausePeriods(
    household,
    [...omitPeriod(household.pausePeriods, replacedStartDate), period],
    findMinimum([period.startDate, replacedStartDate ?? period.startDate]),
  );

export const deletePausePeriod = (household, startDate) =>
  setPausePeriods(
    household,
    omitPeriod(household.pausePeriods, startDate),
    startDate,
  );

export const endPausePeriod = (household, today) => {
  const period = findPeriodAt(household.pausePeriods, today);
  if (!period) {
    return household;
  }
  const otherPeriods = omitPeriod(household.pausePeriods, period.startDate);
  return setPausePeriods(
    household,
    [...otherPeriods, {...period, endDate: today}],
    today,
  );
};

export const describePausePeriod = (period, today) => {
  const dates = new Set([period.startDate, getLastDate(period)]);
  return [...dates].map(date => formatDate(date, today)).join(' to ');
};
