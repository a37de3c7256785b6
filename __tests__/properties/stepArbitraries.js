import fc from 'fast-check';

// PROPERTY_SEED explores other sequences.
export const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);

// Scoops and day changes dominate, so that streaks of several days occur.
const WEIGHTS_BY_STEP_NAME = {
  scoopHousehold: 12,
  advanceDay: 7,
  logBoxCare: 3,
  logEarlierCare: 4,
  moveEvent: 3,
  deleteEvent: 3,
  undo: 3,
  addBox: 2,
  archiveBox: 2,
  unarchiveBox: 3,
  deleteBox: 1,
  saveAwayDays: 3,
  deleteAwayDays: 1,
  endAwayDays: 1,
  moveClock: 3,
  changeTimeZone: 2,
  restart: 2,
};

const STEP_NAMES = Object.entries(WEIGHTS_BY_STEP_NAME).flatMap(
  ([name, weight]) => Array(weight).fill(name),
);

const TIME_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

// Each step reads only the parameters that it needs.
export const createStepArbitrary = (names = STEP_NAMES) =>
  fc.record({
    name: fc.noBias(fc.constantFrom(...names)),
    index: fc.nat(7),
    type: fc.constantFrom('scoop', 'full_change'),
    hoursAgo: fc.nat(120),
    hourOffset: fc.integer({min: -72, max: 72}),
    dayOffset: fc.integer({min: -5, max: 2}),
    dayCount: fc.integer({min: 1, max: 5}),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });

export const createSequenceArbitrary = (itemArbitrary, maxLength) =>
  fc.array(itemArbitrary, {maxLength, size: 'max'});
