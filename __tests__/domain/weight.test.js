import {describeWeightChange, formatWeight} from '../../src/domain/weight';
import {buildWeightChart} from '../../src/domain/weightChart';
import {createWeight} from '../support/factories';

const KG = {unit: 'kg', decimalSeparator: '.'};
const LB = {unit: 'lb', decimalSeparator: '.'};

test.each([
  [0.125, KG, '0.125 kg'],
  [4.5, LB, '9.92 lb'],
  [4.5, {unit: 'kg', decimalSeparator: ','}, '4,5 kg'],
])(
  'formatWeight of %d kg as %j is "%s"',
  (weightKg, weightFormat, expected) => {
    expect(formatWeight(weightKg, weightFormat)).toBe(expected);
  },
);

test.each([
  ['2027-01-02', 4.3, KG, '0.2 kg heavier since 2 January'],
  ['2026-07-02', 5, LB, '1.1 lb lighter since July'],
  ['2025-07-02', 4.5, KG, 'No change since July 2025'],
])(
  'the change from %s at %d kg to 4.5 kg as %j is "%s"',
  (date, weightKg, weightFormat, expected) => {
    const weights = [
      createWeight(date, weightKg),
      createWeight('2027-01-09', 4.5),
    ];

    expect(describeWeightChange(weights, weightFormat, '2027-01-09')).toBe(
      expected,
    );
  },
);

test('chart points are spaced by their dates', () => {
  const weights = ['2027-01-01', '2027-01-02', '2027-01-11'].map(date =>
    createWeight(date, 4),
  );

  const {points} = buildWeightChart(weights, 'kg');

  expect(points.map(point => point.x)).toEqual([0, 0.1, 1]);
});

test('equal weights on one date are drawn in the centre', () => {
  const weights = [
    createWeight('2027-01-01', 4),
    createWeight('2027-01-01', 4),
  ];

  const {points} = buildWeightChart(weights, 'kg');

  expect(points[0]).toEqual({x: 0.5, y: expect.closeTo(0.5)});
});

test('the weight axis is in the chosen unit', () => {
  const weights = [
    createWeight('2026-01-01', 4),
    createWeight('2027-01-01', 4.9),
  ];

  const {ticks} = buildWeightChart(weights, 'lb');

  expect(ticks.map(tick => tick.value)).toEqual([8, 9, 10, 11]);
});
