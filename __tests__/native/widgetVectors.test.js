// Runs the app's own rules on the vectors that the Swift and Kotlin models run.
import dayjs from 'dayjs';
import {calculateColourHex} from '../../src/domain/freshness';
import {buildWidgetSnapshot} from '../../src/domain/widgetSnapshot';
import {toIsoString, toLocalDate} from '../../src/utils/localDate';
import {createBox, createEvent, createHousehold} from '../support/factories';
import {selectExpectedFields, stateVectors} from './support/widgetVectors';

const MAX_RING_COUNT = 4;

const ringVectors = stateVectors.filter(({expected}) => 'rings' in expected);

const createBoxFromSnapshot = ({
  lastScoopAt,
  fullChangeDueAt,
  createdAt,
  ...fields
}) =>
  createBox({
    ...fields,
    lastScoopAt: lastScoopAt === null ? null : toIsoString(lastScoopAt),
    lastFullChangeAt: dayjs(fullChangeDueAt).subtract(14, 'day').toISOString(),
    fullChangeIntervalDays: 14,
    createdAt: toIsoString(createdAt),
  });

const buildSnapshotAt = (household, now) =>
  buildWidgetSnapshot(household, {now, today: toLocalDate(now)});

const rebuildSnapshot = ({timeZone, now, snapshot}) => {
  setTimeZone(timeZone);
  const boxes = snapshot.boxes.map(createBoxFromSnapshot);
  return buildSnapshotAt({...createHousehold(), boxes}, now);
};

test.each(ringVectors)('$title', vector => {
  const expected = {rings: vector.expected.rings};

  const rings = rebuildSnapshot(vector)
    .boxes.slice(0, MAX_RING_COUNT)
    .map(({name, fill}) => ({
      name,
      fill,
      colourHex: calculateColourHex(fill),
    }));

  expect(selectExpectedFields({rings}, expected)).toEqual(expected);
});

describe('the Monday vectors', () => {
  const [mondayVector] = stateVectors;
  const {streak, streakValidThroughDate} = mondayVector.snapshot;
  const createScoopedHousehold = () =>
    createHousehold({events: [createEvent('2027-06-07T20:00')]});

  test('use the box fields that the app writes', () => {
    expect(rebuildSnapshot(mondayVector).boxes).toMatchObject(
      mondayVector.snapshot.boxes,
    );
  });

  test('use the streak fields that the app writes', () => {
    const snapshot = buildSnapshotAt(
      createScoopedHousehold(),
      mondayVector.now,
    );

    expect(snapshot).toMatchObject({streak, streakValidThroughDate});
  });

  test.each(
    stateVectors.filter(
      ({snapshot}) =>
        snapshot.streakValidThroughDate === streakValidThroughDate,
    ),
  )(
    'expect the streak that the app calculates: $title',
    ({timeZone, now, expected}) => {
      const household = createScoopedHousehold();
      setTimeZone(timeZone);

      expect(buildSnapshotAt(household, now).streak).toBe(expected.streak);
    },
  );
});
