// Each schema turns a form's values into the fields that its thunk stores.
import * as v from 'valibot';
import {addDays, countDaysBetween, toEpochMs} from '../../utils/localDate';
import {parseQuantity} from '../../utils/parseQuantity';
import {parseWeight} from '../weight';
import * as fields from './fieldSchemas';

const MAX_AWAY_DAY_COUNT = 366;
const FUTURE_MESSAGE = 'Choose today or an earlier day.';

const idListSchema = v.array(v.string());
const photoUriSchema = v.nullable(v.string());

const createPastDateSchema = today =>
  v.pipe(fields.localDateSchema, v.maxValue(today, FUTURE_MESSAGE));

const createTypedNumberSchema = (unitPattern, numberSchema) =>
  v.pipe(
    v.string(),
    v.transform(parseQuantity),
    v.transform(({value, unit}) => (unitPattern.test(unit) ? value : NaN)),
    numberSchema,
  );

export const welcomeFormSchema = v.object({
  boxName: fields.nameSchema,
  reminderTime: fields.timeSchema,
});

export const boxFormSchema = v.object({
  name: fields.nameSchema,
  photoUri: photoUriSchema,
  scoopIntervalHours: createTypedNumberSchema(
    /^(h|hrs?|hours?)?$/,
    fields.scoopIntervalSchema,
  ),
  fullChangeIntervalDays: createTypedNumberSchema(
    /^(d|days?)?$/,
    fields.fullChangeIntervalSchema,
  ),
  catIds: idListSchema,
});

export const createCatFormSchema = today =>
  v.object({
    name: fields.nameSchema,
    photoUri: photoUriSchema,
    birthDate: v.nullable(createPastDateSchema(today)),
    notes: fields.longNotesSchema,
    boxIds: idListSchema,
  });

export const createHealthNoteFormSchema = (today, weightUnit) =>
  v.pipe(
    v.looseObject({weight: v.string()}),
    v.transform(values => ({
      ...values,
      weight:
        values.tag === 'weight' ? parseWeight(values.weight, weightUnit) : null,
    })),
    v.object({
      tag: fields.tagSchema,
      date: createPastDateSchema(today),
      weight: v.nullable(fields.weightKgSchema),
      text: fields.noteTextSchema,
    }),
    fields.noteHasContentCheck,
    v.transform(({weight, ...note}) => ({...note, weightKg: weight})),
  );

export const createVetVisitFormSchema = today =>
  v.pipe(
    v.object({
      date: createPastDateSchema(today),
      clinic: fields.clinicSchema,
      reason: fields.reasonSchema,
      notes: fields.longNotesSchema,
      followUpDate: v.nullable(fields.localDateSchema),
    }),
    fields.followUpOrderCheck,
  );

// Replaces the date and time values with one past instant.
const createPastInstantSchema = (otherEntries, getNow) =>
  v.pipe(
    v.object({
      ...otherEntries,
      date: fields.localDateSchema,
      time: fields.timeSchema,
    }),
    v.forward(
      v.check(
        ({date, time}) => toEpochMs(date, time) <= getNow(),
        'That time hasn’t come yet.',
      ),
      ['time'],
    ),
    v.transform(({date, time, ...values}) => ({
      ...values,
      instant: toEpochMs(date, time),
    })),
  );

export const createCareEventFormSchema = getNow =>
  createPastInstantSchema({}, getNow);

export const createEarlierCareFormSchema = getNow =>
  createPastInstantSchema(
    {
      type: fields.careEventTypeSchema,
      boxIds: v.pipe(idListSchema, v.nonEmpty('Choose at least one box.')),
    },
    getNow,
  );

export const awayFormSchema = v.pipe(
  v.object({
    firstDate: fields.localDateSchema,
    lastDate: fields.localDateSchema,
  }),
  v.forward(
    v.check(
      ({firstDate, lastDate}) => firstDate <= lastDate,
      'The last day can’t be before the first.',
    ),
    ['lastDate'],
  ),
  v.forward(
    v.check(
      ({firstDate, lastDate}) =>
        countDaysBetween(firstDate, lastDate) < MAX_AWAY_DAY_COUNT,
      'Choose up to a year at a time.',
    ),
    ['lastDate'],
  ),
  v.transform(({firstDate, lastDate}) => ({
    startDate: firstDate,
    endDate: addDays(lastDate, 1),
  })),
);

export const isEraseConfirmed = text => text.trim().toUpperCase() === 'ERASE';
