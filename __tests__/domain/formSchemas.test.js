import * as v from 'valibot';
import {nameSchema} from '../../src/domain/validation/fieldSchemas';
import {
  awayFormSchema,
  boxFormSchema,
  createHealthNoteFormSchema,
  createVetVisitFormSchema,
  isEraseConfirmed,
} from '../../src/domain/validation/formSchemas';
import {createVisit} from '../support/factories';

const TODAY = '2027-01-09';

const parseBox = values =>
  v.parse(boxFormSchema, {
    name: 'Porch',
    photoUri: null,
    scoopIntervalHours: '24',
    fullChangeIntervalDays: '14',
    catIds: [],
    ...values,
  });

const parseNote = values =>
  v.parse(createHealthNoteFormSchema(TODAY, 'kg'), {
    tag: 'weight',
    date: TODAY,
    weight: '4',
    text: '',
    ...values,
  });

test('a name of 40 emoji is accepted', () => {
  expect(v.is(nameSchema, '🐈'.repeat(40))).toBe(true);
});

test.each([
  ['a'.repeat(41), 'Keep this to 40 characters. It has 41.'],
  ['   ', 'Add a name.'],
])('the name "%s" is rejected', (name, expectedMessage) => {
  expect(() => v.parse(nameSchema, name)).toThrow(expectedMessage);
});

test.each(['12', ' 12 ', '012', '12.0', '12 hours', '１２'])(
  'the scoop interval "%s" is 12 hours',
  scoopIntervalHours => {
    expect(parseBox({scoopIntervalHours}).scoopIntervalHours).toBe(12);
  },
);

test.each(['', '11', '73', '24.5', '14 days', '2e1'])(
  'the scoop interval "%s" is rejected',
  scoopIntervalHours => {
    expect(() => parseBox({scoopIntervalHours})).toThrow('from 12 to 72 hours');
  },
);

test.each(['2', '61'])(
  'the full-change interval "%s" is rejected',
  fullChangeIntervalDays => {
    expect(() => parseBox({fullChangeIntervalDays})).toThrow(
      'from 3 to 60 days',
    );
  },
);

test.each([
  ['.5', 0.5],
  ['4.', 4],
  ['4,5 KG', 4.5],
  ['٤٫٥', 4.5],
  ['10 lbs', 4.5359237],
])('the weight "%s" is %d kg', (weight, expectedKg) => {
  expect(parseNote({weight}).weightKg).toBeCloseTo(expectedKg, 9);
});

test.each([
  ['', 'Enter one number'],
  ['4 5', 'Enter one number'],
  ['4 stone', 'Enter one number'],
  ['4500', 'over 30 kg'],
  ['0.001', 'under 10 grams'],
])('the weight "%s" is rejected with "%s"', (weight, expectedMessage) => {
  expect(() => parseNote({weight})).toThrow(expectedMessage);
});

test('a note with another tag ignores the weight field', () => {
  expect(
    parseNote({tag: 'other', weight: 'x', text: 'Purring'}).weightKg,
  ).toBeNull();
});

test.each([
  ['no text', ' \n ', 'Write a few words.'],
  ['1,001 characters', 'a'.repeat(1001), 'Keep this to 1000 characters'],
])('an untagged note with %s is rejected', (_, text, expectedMessage) => {
  expect(() => parseNote({tag: null, text})).toThrow(expectedMessage);
});

test.each([
  ['clinic', 80],
  ['reason', 200],
  ['notes', 2000],
])('a visit’s %s is limited to %i characters', (field, maxLength) => {
  const visit = createVisit({[field]: 'a'.repeat(maxLength + 1)});

  expect(() => v.parse(createVetVisitFormSchema(TODAY), visit)).toThrow(
    `Keep this to ${maxLength} characters`,
  );
});

test('more than a year of away days is rejected', () => {
  const values = {firstDate: '2027-01-01', lastDate: '2028-01-02'};

  expect(() => v.parse(awayFormSchema, values)).toThrow('up to a year');
});

test.each([
  ['ERASE', true],
  ['Erase ', true],
  ['ERASED', false],
  ['', false],
])('isEraseConfirmed("%s") is %s', (text, expected) => {
  expect(isEraseConfirmed(text)).toBe(expected);
});
