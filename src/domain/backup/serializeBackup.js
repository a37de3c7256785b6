import {indexById} from '../../utils/collections';
import {listAllEvents} from '../careEventIndex';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  MAX_BACKUP_BYTES,
  mapCollections,
} from './backupFormat';
import {BACKUP_MESSAGES, describeHouseholdIssue} from './backupMessages';
import {scaleProgress} from './progress';
import {replacePhotoUris} from './replacePhotoUris';
import {TransferError} from './transferResult';
import {validateBackup} from './validateBackup';

// A form that stays open while a box or a cat is deleted can store a link to
// it. No screen shows such a link, so the user could not remove it.
const listResolvableLinks = ({boxCats, boxes, cats}) =>
  boxCats.filter(
    ({boxId, catId}) =>
      indexById(boxes).has(boxId) && indexById(cats).has(catId),
  );

const buildDocument = ({createdDate, household, photos}) => {
  const {boxes, cats} = replacePhotoUris(
    household,
    new Map(photos.map(({photoUri}) => [photoUri, photoUri])),
  );
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdDate,
    settings: household.settings,
    bestStreak: household.streakCache.best,
    boxes,
    cats,
    boxCats: listResolvableLinks(household),
    healthNotes: household.healthNotes,
    vetVisits: household.vetVisits,
    pausePeriods: household.pausePeriods,
    careEvents: listAllEvents(household.careEventsByMonth),
    photos,
  };
};

const serializeHeader = backupDocument =>
  Object.entries(backupDocument)
    .filter(([key]) => !COLLECTION_NAMES.includes(key))
    .map(([key, value]) => `\n"${key}":${JSON.stringify(value)}`)
    .join(',');

// One record a line keeps a large file usable in a text editor.
const serializeRecords = (_, records, offset) =>
  (offset === 0 ? '\n' : ',\n') +
  records.map(record => JSON.stringify(record)).join(',\n');

const assertTotalSize = chunks => {
  const encoder = new TextEncoder();
  const byteCount = chunks.reduce(
    (count, chunk) => count + encoder.encode(chunk).length,
    0,
  );
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new TransferError(
      `The backup has ${byteCount} bytes; expected at most ${MAX_BACKUP_BYTES}`,
      BACKUP_MESSAGES.householdTooLarge,
    );
  }
};

// The inverse of parseBackup. Resolves to the text of the file as a list of
// chunks, and rejects instead of producing a file that could not be restored.
export const serializeBackup = async (backup, {onProgress} = {}) => {
  const backupDocument = await validateBackup(buildDocument(backup), {
    describeIssue: describeHouseholdIssue,
    onProgress: scaleProgress(onProgress, 0, 0.8),
  });
  const entries = await mapCollections(
    backupDocument,
    serializeRecords,
    scaleProgress(onProgress, 0.8, 1),
  );
  const chunks = [
    `{${serializeHeader(backupDocument)}`,
    ...entries.flatMap(([name, batches]) => [
      `,\n"${name}":[`,
      ...batches,
      ']',
    ]),
    '\n}\n',
  ];
  assertTotalSize(chunks);
  return chunks;
};
