import {
  buildVetSummary,
  formatVetSummary,
  listRangePresets,
} from '../../src/domain/vetSummary';
import {
  createCat,
  createEvent,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createNote,
  createVisit,
  createWeight,
} from '../support/factories';

const TODAY = '2027-01-09';

const formatSummary = (overrides, cat = createCat()) =>
  formatVetSummary(
    buildVetSummary(createHousehold(overrides), cat, {
      range: {firstDate: '2027-01-05', lastDate: '2027-01-08'},
      today: TODAY,
      weightFormat: {unit: 'kg', decimalSeparator: '.'},
    }),
  );

test('the profile has the birth date, age and notes', () => {
  const cat = createCat({birthDate: '2020-01-01', notes: 'Renal diet'});

  expect(formatSummary({}, cat)).toContain(
    'Profile\n- Name: Miso\n- Born: 1 January 2020 (7 years)\n- Notes: Renal diet\n\n',
  );
});

test('the weights include the last one before the period', () => {
  const healthNotes = [
    createWeight('2026-06-01', 5),
    createWeight('2026-12-01', 4.6),
    createWeight('2027-01-06', 4.4),
    createWeight('2027-01-09', 4.3),
  ];

  expect(formatSummary({healthNotes})).toContain(
    'Weights\n- 6 January 2027: 4.4 kg\n- 1 December 2026 · Before this period: 4.6 kg\n\n',
  );
});

test('the notes are those of this cat within the period', () => {
  const healthNotes = [
    createNote({date: '2027-01-04'}),
    createNote({catId: 'juniper'}),
    createNote(),
  ];

  expect(formatSummary({healthNotes})).toContain(
    'Health notes\n- 8 January 2027 · Appetite: Finished every bite\n\n',
  );
});

test('a visit has its clinic, reason, notes and follow-up', () => {
  const vetVisits = [
    createVisit({notes: 'All well', followUpDate: '2027-02-01'}),
  ];

  expect(formatSummary({vetVisits})).toContain(
    '- 5 January 2027 · Elm Street Vets: Booster\n  All well\n  Follow-up 1 February 2027',
  );
});

test('the litter routine counts the care in the period and names sharing', () => {
  const boxCats = [createLink(), createLink({catId: 'juniper'})];
  const events = [
    ...createJanuaryScoops([4, 5, 8, 9]),
    createEvent('2027-01-06T09:00', {type: 'full_change'}),
  ];

  expect(formatSummary({boxCats, events})).toContain(
    '- Upstairs · Shared with 1 other cat: 2 scoops and 1 full change',
  );
});

test('an empty section says so', () => {
  expect(formatSummary()).toContain(
    'Vet visits\nNothing recorded in this period.',
  );
});

test.each([
  [
    'the last visit before today',
    [createVisit(), createVisit({date: TODAY})],
    '2027-01-05',
  ],
  ['three months ago without a visit', [], '2026-10-09'],
])('the default period starts at %s', (_, vetVisits, expectedDate) => {
  expect(listRangePresets(vetVisits, 'miso', TODAY)[0].value).toBe(
    expectedDate,
  );
});
