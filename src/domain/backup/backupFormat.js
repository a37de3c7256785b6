// A backup document is the JSON value of a backup file. See docs/backup.md.
import {mapBatches, scaleProgress} from './progress';

export const BACKUP_FORMAT = 'sandglow-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

// Decimal megabytes, as the file managers of both platforms show sizes.
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

export const COLLECTION_NAMES = [
  'boxes',
  'cats',
  'boxCats',
  'healthNotes',
  'vetVisits',
  'pausePeriods',
  'careEvents',
  'photos',
];

const RECORDS_PER_BATCH = 2000;
const PHOTOS_PER_BATCH = 4;

export const createBackupFileName = date => `${BACKUP_FORMAT}-${date}.json`;

// Resolves to a [name, results] entry for each collection of backupDocument,
// with the result of mapBatch(name, records, offset) for each of its batches.
export const mapCollections = async (backupDocument, mapBatch, onProgress) => {
  const totalCount = COLLECTION_NAMES.reduce(
    (count, name) => count + backupDocument[name].length,
    0,
  );
  const entries = [];
  let completedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const start = completedCount / totalCount;
    completedCount += backupDocument[name].length;
    const end = completedCount / totalCount;
    const results = await mapBatches(
      backupDocument[name],
      (records, offset) => mapBatch(name, records, offset),
      {
        batchSize: name === 'photos' ? PHOTOS_PER_BATCH : RECORDS_PER_BATCH,
        onProgress: scaleProgress(onProgress, start, end),
      },
    );
    entries.push([name, results]);
  }
  return entries;
};
