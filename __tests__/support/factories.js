import {addCareEvents} from '../../src/domain/careEvents';
import {EMPTY_HOUSEHOLD} from '../../src/domain/household';

// Tests run in Europe/London unless they call setTimeZone. This is a Saturday.
export const DEFAULT_NOW = '2027-01-09T18:00:00Z';

export const createBox = ({
  createdAt = '2027-01-01T09:00:00.000Z',
  ...overrides
} = {}) => ({
  id: 'upstairs',
  name: 'Upstairs',
  photoUri: null,
  scoopIntervalHours: 24,
  fullChangeIntervalDays: 14,
  lastScoopAt: null,
  lastFullChangeAt: null,
  archived: false,
  activePeriods: overrides.archived
    ? []
    : [{startDate: createdAt.slice(0, 10), endDate: null}],
  createdAt,
  ...overrides,
});

export const createTwoBoxes = () => [
  createBox(),
  createBox({id: 'laundry', name: 'Laundry'}),
];

// localTime is 'YYYY-MM-DDTHH:mm' in the test's time zone.
export const createEvent = (localTime, overrides = {}) => {
  const {boxId = 'upstairs', type = 'scoop'} = overrides;
  return {
    id: `${type}-${boxId}-${localTime}`,
    type,
    boxId,
    at: new Date(localTime).toISOString(),
    localDate: localTime.slice(0, 10),
    batchId: null,
    ...overrides,
  };
};

// One scoop at 08:00 on each of the given days of January 2027.
export const createJanuaryScoops = (days, overrides) =>
  days.map(day =>
    createEvent(`2027-01-${String(day).padStart(2, '0')}T08:00`, overrides),
  );

export const createCat = overrides => ({
  id: 'miso',
  name: 'Miso',
  photoUri: null,
  birthDate: null,
  notes: '',
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...overrides,
});

export const createLink = overrides => ({
  boxId: 'upstairs',
  catId: 'miso',
  linkedAt: '2027-01-01T00:00:00.000Z',
  unlinkedAt: null,
  ...overrides,
});

export const createNote = overrides => ({
  id: 'note',
  catId: 'miso',
  date: '2027-01-08',
  text: 'Finished every bite',
  tag: 'appetite',
  weightKg: null,
  ...overrides,
});

export const createWeight = (date, weightKg) =>
  createNote({id: `weight-${date}`, date, text: '', tag: 'weight', weightKg});

export const createVisit = overrides => ({
  id: 'visit',
  catId: 'miso',
  date: '2027-01-05',
  clinic: 'Elm Street Vets',
  reason: 'Booster',
  notes: '',
  followUpDate: null,
  ...overrides,
});

// An onboarded household with one box. events is a flat list.
export const createHousehold = ({events = [], settings, ...overrides} = {}) =>
  addCareEvents(
    {
      ...EMPTY_HOUSEHOLD,
      boxes: [createBox()],
      settings: {...EMPTY_HOUSEHOLD.settings, onboarded: true, ...settings},
      ...overrides,
    },
    events,
  );
