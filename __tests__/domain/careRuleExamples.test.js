import {insertEvents} from '../../src/domain/careEventIndex';
import {
  calculateColourHex,
  calculateFill,
  calculateHouseholdFill,
  sortBoxesByPriority,
} from '../../src/domain/freshness';
import {
  calculateFullChangeDueAt,
  calculateFullChangeDueDate,
  calculateFullChangePromptAt,
  isFullChangeDay,
  isFullChangeDue,
} from '../../src/domain/fullChange';
import {EMPTY_HOUSEHOLD} from '../../src/domain/household';
import {calculateStreak} from '../../src/domain/streak';
import {toLocalDate} from '../../src/utils/localDate';
import {examples} from '../fixtures/careRuleExamples.json';

const listExamples = rule => examples.filter(example => example.rule === rule);

test.each(listExamples('fill_colour'))(
  'fill and colour match $id in $zone',
  ({zone, now, input, expected}) => {
    setTimeZone(zone);

    const fill = calculateFill(input.box, Date.parse(now));

    expect(fill).toBeCloseTo(expected.fill, 9);
    expect(calculateColourHex(fill)).toBe(expected.colourHex);
  },
);

test.each(listExamples('focus_box'))(
  'priority matches $id in $zone',
  ({zone, now, input, expected}) => {
    setTimeZone(zone);

    expect({
      focusBoxId: sortBoxesByPriority(input.boxes, Date.parse(now))[0].id,
      householdFill: calculateHouseholdFill(input.boxes, Date.parse(now)),
    }).toEqual(expected);
  },
);

test.each(listExamples('full_change'))(
  'the full-change schedule matches $id in $zone',
  ({zone, now, input: {box, fullChangeTime}, expected}) => {
    setTimeZone(zone);
    const nowMs = Date.parse(now);

    expect({
      dueAt: calculateFullChangeDueAt(box),
      dueDate: calculateFullChangeDueDate(box),
      isDue: isFullChangeDue(box, nowMs),
      isBannerVisible: isFullChangeDay(box, toLocalDate(nowMs)),
      notificationAt: calculateFullChangePromptAt(box, fullChangeTime, nowMs),
    }).toEqual({
      ...expected,
      dueAt: Date.parse(expected.dueAt),
      notificationAt:
        expected.notificationAt && Date.parse(expected.notificationAt),
    });
  },
);

test.each(listExamples('streak'))(
  'the streak matches $id in $zone',
  ({zone, now, input, expected}) => {
    setTimeZone(zone);
    const household = {
      ...EMPTY_HOUSEHOLD,
      boxes: input.boxes,
      careEventsByMonth: insertEvents({}, input.events),
      streakCache: {current: 0, best: input.storedBest, computedForDate: null},
    };

    expect(calculateStreak(household, toLocalDate(now))).toEqual(expected);
  },
);
