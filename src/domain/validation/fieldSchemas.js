// The rules for each stored field, shared by the forms and the backup reader.
// The messages are shown to users.
import * as v from 'valibot';
import {toEpochMs, toLocalDate} from '../../utils/localDate';
import {FULL_CHANGE, SCOOP} from '../careEvents';
import {TAG_LABELS} from '../catRecords';

export const MIN_DATE = '1980-01-01';
const MAX_DATE = '2099-12-31';
export const SCOOP_INTERVAL_RANGE = {min: 12, max: 72};
export const FULL_CHANGE_INTERVAL_RANGE = {min: 3, max: 60};

const countCodePoints = text => [...text].length;

const createTextSchema = maxLength =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
      ({input}) =>
        `Keep this to ${maxLength} characters. It has ${countCodePoints(input)}.`,
    ),
  );

const createIntervalSchema = ({min, max}, unit) => {
  const message = `Choose a whole number from ${min} to ${max} ${unit}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

export const nameSchema = v.pipe(
  createTextSchema(40),
  v.nonEmpty('Add a name.'),
);
export const noteTextSchema = createTextSchema(1000);
export const longNotesSchema = createTextSchema(2000);
export const clinicSchema = createTextSchema(80);
export const reasonSchema = createTextSchema(200);

export const scoopIntervalSchema = createIntervalSchema(
  SCOOP_INTERVAL_RANGE,
  'hours',
);
export const fullChangeIntervalSchema = createIntervalSchema(
  FULL_CHANGE_INTERVAL_RANGE,
  'days',
);

export const weightKgSchema = v.pipe(
  v.number('Enter one number above 0, like 4.5.'),
  v.gtValue(0, 'Enter one number above 0, like 4.5.'),
  v.minValue(0.01, 'That is under 10 grams. Check the number.'),
  v.maxValue(30, 'That is over 30 kg (66 lb). Check the number.'),
);

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate('Choose a date.'),
  v.check(
    date => date >= MIN_DATE && date <= MAX_DATE,
    'Choose a date between 1980 and 2099.',
  ),
  v.check(
    date => toLocalDate(toEpochMs(date)) === date,
    'That date is not in the calendar.',
  ),
);

export const timeSchema = v.pipe(v.string(), v.isoTime('Choose a time.'));
export const careEventTypeSchema = v.picklist([SCOOP, FULL_CHANGE]);
export const tagSchema = v.nullable(v.picklist(Object.keys(TAG_LABELS)));

export const noteHasContentCheck = v.forward(
  v.partialCheck(
    [['tag'], ['text']],
    ({tag, text}) => tag === 'weight' || text !== '',
    'Write a few words.',
  ),
  ['text'],
);

export const followUpOrderCheck = v.forward(
  v.partialCheck(
    [['date'], ['followUpDate']],
    ({date, followUpDate}) => followUpDate === null || followUpDate >= date,
    'A follow-up can’t be before its visit.',
  ),
  ['followUpDate'],
);
