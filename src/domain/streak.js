import {findMinimum} from '../utils/collections';
import {formatCount} from '../utils/formatText';
import {addDays, listDatesBetween} from '../utils/localDate';
import {listEventsOnDate} from './careEventIndex';
import {findPeriodAt, isDateInPeriods} from './periods';

export const DAY_STATUS = {
  fresh: 'fresh', // Every active box has an event. Extends the streak.
  incomplete: 'incomplete', // Resets the streak once the day is over.
  away: 'away', // Neither extends nor resets the streak.
  inactive: 'inactive', // No active box. Neither extends nor resets it.
};

export const getDayStatus = (household, date) => {
  const activeBoxes = household.boxes.filter(box =>
    isDateInPeriods(box.activePeriods, date),
  );
  const events = listEventsOnDate(household.careEventsByMonth, date);
  const scoopedBoxIds = new Set(events.map(event => event.boxId));
  const hasActiveBox = activeBoxes.length > 0;
  if (hasActiveBox && activeBoxes.every(box => scoopedBoxIds.has(box.id))) {
    return DAY_STATUS.fresh;
  }
  if (isDateInPeriods(household.pausePeriods, date)) {
    return DAY_STATUS.away;
  }
  return hasActiveBox ? DAY_STATUS.incomplete : DAY_STATUS.inactive;
};

export const isFreshDay = (household, date) =>
  getDayStatus(household, date) === DAY_STATUS.fresh;

export const findFirstActiveDate = boxes =>
  findMinimum(
    boxes.flatMap(box => box.activePeriods.map(period => period.startDate)),
  );

// streakCache.current is the streak at the end of streakCache.computedForDate,
// so only later days are counted. A null computedForDate forces a full count.
const calculateStreakBeforeToday = (household, today) => {
  const {computedForDate} = household.streakCache;
  const isCacheValid = computedForDate !== null && computedForDate < today;
  const firstDate = isCacheValid
    ? addDays(computedForDate, 1)
    : (findFirstActiveDate(household.boxes) ?? today);
  let current = isCacheValid ? household.streakCache.current : 0;
  let {best} = household.streakCache;

  for (const date of listDatesBetween(firstDate, addDays(today, -1))) {
    const status = getDayStatus(household, date);
    if (status === DAY_STATUS.fresh) {
      current += 1;
      best = Math.max(best, current);
    } else if (status === DAY_STATUS.incomplete) {
      current = 0;
    }
  }
  return {current, best};
};

const addTodayToStreak = (streak, household, today) => {
  const current = streak.current + (isFreshDay(household, today) ? 1 : 0);
  return {current, best: Math.max(streak.best, current)};
};

export const calculateStreak = (household, today) =>
  addTodayToStreak(
    calculateStreakBeforeToday(household, today),
    household,
    today,
  );

// Returns the same household when its cache is already up to date.
export const updateStreakCache = (household, today) => {
  const pastStreak = calculateStreakBeforeToday(household, today);
  const streakCache = {
    current: pastStreak.current,
    best: addTodayToStreak(pastStreak, household, today).best,
    computedForDate: addDays(today, -1),
  };
  const isUnchanged = Object.keys(streakCache).every(
    key => streakCache[key] === household.streakCache[key],
  );
  return isUnchanged ? household : {...household, streakCache};
};

export const clearStreakCache = household => ({
  ...household,
  streakCache: {...household.streakCache, current: 0, computedForDate: null},
});

// Every change to events or periods passes its earliest date through here.
export const invalidateStreakCache = (household, changedDate) => {
  const {computedForDate} = household.streakCache;
  return computedForDate !== null && changedDate <= computedForDate
    ? clearStreakCache(household)
    : household;
};

// Returns the next date that needs a scoop. With no further event the streak
// holds through that date. Returns null when no box is active.
export const calculateStreakValidThroughDate = (household, today) => {
  if (household.boxes.every(box => box.archived)) {
    return null;
  }
  let date = today;
  while (getDayStatus(household, date) !== DAY_STATUS.incomplete) {
    date =
      findPeriodAt(household.pausePeriods, date)?.endDate ?? addDays(date, 1);
  }
  return date;
};

export const describeStreak = dayCount =>
  `${formatCount(dayCount, 'day')} fresh`;
