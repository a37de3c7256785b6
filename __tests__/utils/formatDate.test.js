import {
  formatAge,
  formatElapsedTime,
  formatRelativeDate,
} from '../../src/utils/formatDate';

test.each([
  ['2027-01-09', 'Born today'],
  ['2027-01-06', '3 days'],
  ['2027-01-02', '1 week'],
  ['2026-09-10', '17 weeks'],
  ['2026-09-09', '4 months'],
  ['2026-01-10', '11 months'],
  ['2026-01-09', '1 year'],
  ['2025-06-09', '1 year 7 months'],
  ['2020-01-10', '6 years'],
])('formatAge of a cat born on %s is "%s"', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-01-09')).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [59, '59 minutes ago'],
  [60, '1 hour ago'],
  [72 * 60, '72 hours ago'],
  [73 * 60, '3 days ago'],
])('formatElapsedTime of %i minutes is "%s"', (minuteCount, expected) => {
  expect(formatElapsedTime(minuteCount * 60000)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-10', 'Tomorrow'],
  ['2026-12-26', '26 December'],
  ['2026-07-01', '1 July 2026'],
  ['2028-01-09', '9 January 2028'],
])('formatRelativeDate of %s is "%s" west of UTC', (date, expected) => {
  setTimeZone('America/Los_Angeles');

  expect(formatRelativeDate(date, '2027-01-09')).toBe(expected);
});
