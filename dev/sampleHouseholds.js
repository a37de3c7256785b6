import {SCOOP, addCareEvents, createEventTime} from '../src/domain/careEvents';
import {EMPTY_HOUSEHOLD} from '../src/domain/household';
import {HOUR_MS, addDays, toLocalDate} from '../src/utils/localDate';
import {generateHousehold} from './generateHousehold';

const createTypicalHousehold = now => {
  const getPastDate = dayCount => addDays(toLocalDate(now), -dayCount);
  const household = generateHousehold({
    now,
    boxCount: 4,
    dayCount: 182,
    skippedDates: [5, 6, 15, 37, 55, 75, 95, 115, 135, 155, 170].map(
      getPastDate,
    ),
  });
  const recentScoops = [18, 10, 3, 2].map((hourCount, index) => ({
    id: `recent-${index}`,
    type: SCOOP,
    boxId: household.boxes[index].id,
    ...createEventTime(now - hourCount * HOUR_MS),
    batchId: null,
  }));
  return {
    ...addCareEvents(household, recentScoops),
    pausePeriods: [{startDate: getPastDate(6), endDate: getPastDate(4)}],
  };
};

const lengthenName = name =>
  `${name} by the big window in the sunny back room`.slice(0, 40).trim();

// Each value takes the current time and returns a household.
export const SAMPLE_HOUSEHOLDS = {
  'Fresh install': () => EMPTY_HOUSEHOLD,
  Typical: createTypicalHousehold,
  '20 years': now =>
    generateHousehold({now, boxCount: 3, dayCount: 7300, noteCount: 1000}),
  Foster: now =>
    generateHousehold({
      now,
      boxCount: 14,
      catCount: 12,
      dayCount: 1820,
      noteCount: 400,
      formatName: lengthenName,
    }),
};
