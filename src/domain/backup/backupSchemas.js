// v.object omits unlisted keys, so derived values such as lastScoopAt are
// neither written to a file nor read from one.
import * as v from 'valibot';
import {toIsoString} from '../../utils/localDate';
import {normalizePeriods} from '../periods';
import {PHOTO_DIRECTORY} from '../photos';
import * as fields from '../validation/fieldSchemas';
import {WEIGHT_UNITS} from '../weight';
import {BACKUP_FORMAT, BACKUP_VERSION, COLLECTION_NAMES} from './backupFormat';

const MAX_ID_LENGTH = 64;
const PHOTO_URI_PATTERN = new RegExp(
  `^${PHOTO_DIRECTORY}/[\\w-]{1,${MAX_ID_LENGTH}}\\.\\w{1,5}$`,
);

// Dates that no form has checked need a wider range than localDateSchema's: a
// reset clock reads 1970 UTC, and a period ends on the day after its last date.
const MIN_RECORDED_DATE = '1969-12-31';
const MAX_RECORDED_DATE = '2100-12-31';

// Runs twice for each event, so it uses Date instead of dayjs. toJSON returns
// null for an invalid date.
const isRecordedDate = date =>
  date >= MIN_RECORDED_DATE &&
  date <= MAX_RECORDED_DATE &&
  new Date(date).toJSON()?.slice(0, 10) === date;

// v.base64 repeats a group, whose backtracking stack grows with the photo.
const isBase64 = text =>
  text.length % 4 === 0 &&
  !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
  /^([A-Za-z0-9+/]+=?|==)$/.test(text.slice(-2));

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const photoUriSchema = v.pipe(v.string(), v.regex(PHOTO_URI_PATTERN));
const recordedDateSchema = v.pipe(v.string(), v.check(isRecordedDate));

// The store compares instants as strings, so the output is in canonical form.
const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(at => isRecordedDate(at.slice(0, 10)) && !isNaN(Date.parse(at))),
  v.transform(toIsoString),
);

const createPeriodSchema = endDateSchema =>
  v.pipe(
    v.object({startDate: recordedDateSchema, endDate: endDateSchema}),
    v.forward(
      v.check(
        ({startDate, endDate}) => endDate === null || startDate <= endDate,
      ),
      ['endDate'],
    ),
  );

const hasOpenPeriod = periods => periods.some(({endDate}) => endDate === null);

const boxSchema = v.pipe(
  v.object({
    id: idSchema,
    name: fields.nameSchema,
    photoUri: v.nullable(photoUriSchema),
    scoopIntervalHours: fields.scoopIntervalSchema,
    fullChangeIntervalDays: fields.fullChangeIntervalSchema,
    archived: v.boolean(),
    activePeriods: v.pipe(
      v.array(createPeriodSchema(v.nullable(recordedDateSchema))),
      v.transform(normalizePeriods),
    ),
    createdAt: instantSchema,
  }),
  // calculateStreakValidThroughDate does not terminate for an active box that
  // has no open period.
  v.forward(
    v.check(box => box.archived !== hasOpenPeriod(box.activePeriods)),
    ['activePeriods'],
  ),
);

const healthNoteSchema = v.pipe(
  v.object({
    id: idSchema,
    catId: idSchema,
    date: fields.localDateSchema,
    text: fields.noteTextSchema,
    tag: fields.tagSchema,
    weightKg: v.nullable(fields.weightKgSchema),
  }),
  fields.noteHasContentCheck,
  v.forward(
    v.check(({tag, weightKg}) => tag !== 'weight' || weightKg !== null),
    ['weightKg'],
  ),
);

export const RECORD_SCHEMAS = {
  boxes: boxSchema,
  cats: v.object({
    id: idSchema,
    name: fields.nameSchema,
    photoUri: v.nullable(photoUriSchema),
    birthDate: v.nullable(fields.localDateSchema),
    notes: fields.longNotesSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  boxCats: v.object({
    boxId: idSchema,
    catId: idSchema,
    linkedAt: instantSchema,
    unlinkedAt: v.nullable(instantSchema),
  }),
  healthNotes: healthNoteSchema,
  vetVisits: v.pipe(
    v.object({
      id: idSchema,
      catId: idSchema,
      date: fields.localDateSchema,
      clinic: fields.clinicSchema,
      reason: fields.reasonSchema,
      notes: fields.longNotesSchema,
      followUpDate: v.nullable(fields.localDateSchema),
    }),
    fields.followUpOrderCheck,
  ),
  pausePeriods: createPeriodSchema(recordedDateSchema),
  careEvents: v.object({
    id: idSchema,
    type: fields.careEventTypeSchema,
    boxId: idSchema,
    at: instantSchema,
    localDate: recordedDateSchema,
    batchId: v.nullable(idSchema),
  }),
  photos: v.object({
    photoUri: photoUriSchema,
    base64: v.pipe(v.string(), v.check(isBase64)),
  }),
};

// The top level of a backup document. Records are validated in batches.
export const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdDate: recordedDateSchema,
  settings: v.object({
    reminderEnabled: v.boolean(),
    reminderTime: fields.timeSchema,
    quietWhenFresh: v.boolean(),
    fullChangeTime: fields.timeSchema,
    weightUnit: v.picklist(WEIGHT_UNITS),
    analyticsOptIn: v.boolean(),
    lastRewardDate: v.nullable(recordedDateSchema),
  }),
  bestStreak: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  ...v.entriesFromList(COLLECTION_NAMES, v.custom(Array.isArray)),
});
