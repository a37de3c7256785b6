import {formatDate} from '../utils/formatDate';
import {findPeriodAt, getLastDate, normalizePeriods} from './periods';
import {clearStreakCache} from './streak';

// Pause periods never overlap, so startDate identifies one.
const omitPeriod = (periods, startDate) =>
  periods.filter(period => period.startDate !== startDate);

const setPausePeriods = (household, periods) => ({
  ...clearStreakCache(household),
  pausePeriods: normalizePeriods(periods),
});

export const savePausePeriod = (household, {period, replacedStartDate}) =>
  setPausePeriods(household, [
    ...omitPeriod(household.pausePeriods, replacedStartDate),
    period,
  ]);

export const deletePausePeriod = (household, startDate) =>
  setPausePeriods(household, omitPeriod(household.pausePeriods, startDate));

export const endPausePeriod = (household, today) => {
  const period = findPeriodAt(household.pausePeriods, today);
  if (!period) {
    return household;
  }
  return savePausePeriod(household, {
    period: {startDate: period.startDate, endDate: today},
    replacedStartDate: period.startDate,
  });
};

export const describePausePeriod = (period, today) => {
  const dates = new Set([period.startDate, getLastDate(period)]);
  return [...dates].map(date => formatDate(date, today)).join(' to ');
};
