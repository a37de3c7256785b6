import {buildNotificationSchedule} from '../../src/domain/notificationSchedule';
import {
  createBox,
  createCat,
  createEvent,
  createHousehold,
  createTwoBoxes,
  createVisit,
} from '../support/factories';
import {
  createStaggeredBoxes,
  formatLocalTime,
  mapIdsToTimes,
} from '../support/notificationStore';

const buildSchedule = (fields, now = '2027-01-09T18:00') =>
  buildNotificationSchedule(createHousehold(fields), new Date(now).getTime());

const filterByPrefix = (schedule, idPrefix) =>
  schedule.filter(({id}) => id.startsWith(idPrefix));

const listTimes = (schedule, idPrefix) =>
  filterByPrefix(schedule, idPrefix).map(({fireAt}) => formatLocalTime(fireAt));

const createAwayFields = (startDate, endDate) => ({
  pausePeriods: [{startDate, endDate}],
});

const createFollowUpFields = (...visits) => ({
  cats: [createCat(), createCat({id: 'olive', name: 'Olive'})],
  vetVisits: visits.map((visit, index) =>
    createVisit({id: `visit-${index}`, followUpDate: '2027-01-12', ...visit}),
  ),
});

test('the schedule has a daily reminder and a prompt for each active box', () => {
  const schedule = buildSchedule({
    boxes: [
      createBox(),
      createBox({id: 'laundry', fullChangeIntervalDays: 10}),
      createBox({id: 'porch', archived: true}),
    ],
    settings: {reminderTime: '20:30', fullChangeTime: '08:15'},
  });

  expect(schedule[0]).toMatchObject({repeat: true, time: '20:30'});
  expect(mapIdsToTimes(schedule)).toEqual({
    reminder: '2027-01-09T20:30',
    'full-change:laundry': '2027-01-11T08:15',
    'full-change:upstairs': '2027-01-15T08:15',
  });
});

test.each([
  ['before onboarding', {settings: {onboarded: false}}],
  ['with no active box', {boxes: [createBox({archived: true})]}],
])('the schedule is empty %s', (_, fields) => {
  expect(buildSchedule(fields)).toEqual([]);
});

test('reminderEnabled false leaves the prompts', () => {
  const schedule = buildSchedule({settings: {reminderEnabled: false}});

  expect(schedule).toMatchObject([{id: 'full-change:upstairs'}]);
});

test('a prompt whose time has passed is omitted', () => {
  const schedule = buildSchedule({}, '2027-01-15T10:00');

  expect(schedule).toMatchObject([{id: 'reminder'}]);
});

test('80 boxes give the daily reminder and the 49 earliest prompts', () => {
  const schedule = buildSchedule({boxes: createStaggeredBoxes(80).reverse()});

  expect(schedule.map(({id}) => id)).toEqual([
    'reminder',
    ...Array.from({length: 49}, (_, index) => `full-change:box-${index}`),
  ]);
});

test('80 boxes leave room for 30 single reminders', () => {
  const schedule = buildSchedule({
    boxes: createStaggeredBoxes(80),
    ...createAwayFields('2027-01-10', '2027-01-13'),
  });

  expect(schedule).toHaveLength(50);
  expect(listTimes(schedule, 'reminder')).toHaveLength(30);
});

test('a year away is followed by 30 single reminders', () => {
  const schedule = buildSchedule(createAwayFields('2027-01-09', '2028-01-09'));

  const times = listTimes(schedule, 'reminder');
  expect(times).toHaveLength(30);
  expect(times[0]).toBe('2028-01-09T19:00');
});

test('single reminders keep their local time across a clock change', () => {
  const schedule = buildSchedule(
    createAwayFields('2027-03-25', '2027-03-27'),
    '2027-03-25T12:00',
  );

  expect(schedule.slice(0, 2).map(({fireAt}) => fireAt)).toEqual([
    Date.parse('2027-03-27T19:00Z'),
    Date.parse('2027-03-28T19:00+01:00'),
  ]);
});

test('an away period that has ended gives the daily repeat', () => {
  const schedule = buildSchedule(createAwayFields('2027-01-05', '2027-01-09'));

  expect(filterByPrefix(schedule, 'reminder')).toMatchObject([{repeat: true}]);
});

test.each(['2027-01-09T18:00', '2027-01-16T12:00', '2027-01-18T09:00'])(
  'at %s a prompt due on an away day is set for the first day back',
  now => {
    const fields = createAwayFields('2027-01-14', '2027-01-18');

    expect(listTimes(buildSchedule(fields, now), 'full-change')).toEqual([
      '2027-01-18T10:00',
    ]);
  },
);

test.each([
  [true, ['upstairs', 'laundry'], '2027-01-10T19:00'],
  [true, ['upstairs'], '2027-01-09T19:00'],
  [false, ['upstairs', 'laundry'], '2027-01-09T19:00'],
])(
  'with quietWhenFresh %s and %j scooped at 17:00 the next reminder is at %s',
  (quietWhenFresh, boxIds, expectedTime) => {
    const schedule = buildSchedule({
      boxes: createTwoBoxes(),
      events: boxIds.map(boxId => createEvent('2027-01-09T17:00', {boxId})),
      settings: {quietWhenFresh},
    });

    expect(listTimes(schedule, 'reminder')[0]).toBe(expectedTime);
  },
);

test('a fresh day gives the daily repeat once reminderTime has passed', () => {
  const fields = {
    events: [createEvent('2027-01-09T17:00')],
    settings: {quietWhenFresh: true},
  };

  const schedule = buildSchedule(fields, '2027-01-09T19:30');

  expect(filterByPrefix(schedule, 'reminder')).toMatchObject([{repeat: true}]);
});

test('each cat and followUpDate has one notification at 09:00', () => {
  const schedule = buildSchedule(
    createFollowUpFields(
      {},
      {},
      {catId: 'olive'},
      {followUpDate: '2027-02-01'},
    ),
  );

  expect(filterByPrefix(schedule, 'follow-up')).toMatchObject([
    {id: 'follow-up:miso:2027-01-12', fireAt: Date.parse('2027-01-12T09:00Z')},
    {id: 'follow-up:olive:2027-01-12', fireAt: Date.parse('2027-01-12T09:00Z')},
    {id: 'follow-up:miso:2027-02-01', fireAt: Date.parse('2027-02-01T09:00Z')},
  ]);
});

test.each([null, '2027-01-08', '2027-01-09'])(
  'followUpDate %s has no notification on the evening of 9 January',
  followUpDate => {
    const schedule = buildSchedule(createFollowUpFields({followUpDate}));

    expect(listTimes(schedule, 'follow-up')).toEqual([]);
  },
);

test('a follow-up on an away day keeps its time', () => {
  const schedule = buildSchedule({
    ...createFollowUpFields({}),
    ...createAwayFields('2027-01-10', '2027-01-14'),
  });

  expect(listTimes(schedule, 'follow-up')).toEqual(['2027-01-12T09:00']);
});

test('a follow-up names the cat and neither the clinic nor the reason', () => {
  const schedule = buildSchedule(createFollowUpFields({}));

  expect(filterByPrefix(schedule, 'follow-up')[0].content).toEqual({
    title: 'A little note for today',
    body: 'Miso has a follow-up.',
    target: {catId: 'miso'},
  });
});

test('the schedule reads no care event of an earlier month', () => {
  const household = createHousehold({settings: {quietWhenFresh: true}});
  const readMonth = jest.fn(() => []);
  Object.defineProperty(household.careEventsByMonth, '2026-12', {
    enumerable: true,
    get: readMonth,
  });

  buildNotificationSchedule(household, Date.parse('2027-01-09T18:00Z'));

  expect(readMonth).not.toHaveBeenCalled();
});
