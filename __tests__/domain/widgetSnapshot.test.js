import {buildWidgetSnapshot} from '../../src/domain/widgetSnapshot';
import {
  createBox,
  createEvent,
  createHousehold,
  createTwoBoxes,
} from '../support/factories';

const MONDAY_EVENING = '2027-01-04T20:00';

const buildSnapshotAt = (household, localTime) =>
  buildWidgetSnapshot(household, {
    now: new Date(localTime).getTime(),
    today: localTime.slice(0, 10),
  });

const createScoopedHousehold = overrides =>
  createHousehold({events: [createEvent(MONDAY_EVENING)], ...overrides});

test('buildWidgetSnapshot stores instants as epoch milliseconds', () => {
  const snapshot = buildSnapshotAt(createScoopedHousehold(), MONDAY_EVENING);

  expect(snapshot).toStrictEqual({
    householdFill: 1,
    colourHex: '#E8B84A',
    focusBoxName: 'Upstairs',
    streak: 1,
    streakValidThroughDate: '2027-01-05',
    updatedAt: Date.UTC(2027, 0, 4, 20),
    boxes: [
      {
        id: 'upstairs',
        name: 'Upstairs',
        fill: 1,
        lastScoopAt: Date.UTC(2027, 0, 4, 20),
        scoopIntervalHours: 24,
        fullChangeDueAt: Date.UTC(2027, 0, 15, 9),
        createdAt: Date.UTC(2027, 0, 1, 9),
      },
    ],
  });
});

test.each([
  ['Tuesday at 14:00', 0.25, 1, '2027-01-05T14:00'],
  ['Wednesday', 0, 0, '2027-01-06T00:00'],
])(
  'after a scoop on Monday at 20:00, %s has fill %d and streak %i',
  (_, householdFill, streak, localTime) => {
    const snapshot = buildSnapshotAt(createScoopedHousehold(), localTime);

    expect(snapshot).toMatchObject({householdFill, streak});
  },
);

test('the streak is valid through today while today has no scoop', () => {
  const snapshot = buildSnapshotAt(
    createScoopedHousehold(),
    '2027-01-05T14:00',
  );

  expect(snapshot.streakValidThroughDate).toBe('2027-01-05');
});

test('a pause period extends streakValidThroughDate to its endDate', () => {
  const household = createScoopedHousehold({
    pausePeriods: [{startDate: '2027-01-05', endDate: '2027-01-10'}],
  });

  const snapshot = buildSnapshotAt(household, MONDAY_EVENING);

  expect(snapshot.streakValidThroughDate).toBe('2027-01-10');
});

test('the household fields describe the highest-priority box', () => {
  const household = createScoopedHousehold({boxes: createTwoBoxes()});

  expect(buildSnapshotAt(household, MONDAY_EVENING)).toMatchObject({
    householdFill: 0,
    colourHex: '#D98A3D',
    focusBoxName: 'Laundry',
  });
});

test('boxes holds every active box and no archived box', () => {
  const activeIds = ['a', 'b', 'c', 'd', 'e', 'f'];
  const household = createHousehold({
    boxes: [
      ...activeIds.map(id => createBox({id})),
      createBox({archived: true}),
    ],
  });

  const {boxes} = buildSnapshotAt(household, MONDAY_EVENING);

  expect(boxes.map(box => box.id)).toEqual(activeIds);
});

test('a household without boxes has null household fields', () => {
  const household = createHousehold({boxes: []});

  expect(buildSnapshotAt(household, MONDAY_EVENING)).toMatchObject({
    householdFill: null,
    colourHex: null,
    focusBoxName: null,
    streakValidThroughDate: null,
    boxes: [],
  });
});
