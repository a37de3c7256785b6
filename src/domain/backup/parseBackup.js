import {addCareEvents} from '../careEvents';
import {EMPTY_HOUSEHOLD} from '../household';
import {normalizePeriods} from '../periods';
import {BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES} from './backupFormat';
import {BACKUP_MESSAGES, describeFileIssue} from './backupMessages';
import {TransferError} from './transferResult';
import {validateBackup} from './validateBackup';

export const assertFileSize = byteCount => {
  if (byteCount === 0 || byteCount > MAX_BACKUP_BYTES) {
    throw new TransferError(
      `The file has ${byteCount} bytes; expected 1 to ${MAX_BACKUP_BYTES}`,
      byteCount === 0
        ? BACKUP_MESSAGES.emptyFile
        : BACKUP_MESSAGES.fileTooLarge,
    );
  }
};

const parseJson = text => {
  // trimStart also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trimStart();
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new TransferError(
      `JSON.parse threw ${error.name}`,
      json.startsWith('{') || json.includes(BACKUP_FORMAT)
        ? BACKUP_MESSAGES.invalidJson
        : BACKUP_MESSAGES.notBackup,
    );
  }
};

const assertSupportedFormat = value => {
  if (value?.format !== BACKUP_FORMAT) {
    throw new TransferError(
      `Unsupported format; expected ${BACKUP_FORMAT}`,
      BACKUP_MESSAGES.notBackup,
    );
  }
  if (value.version > BACKUP_VERSION) {
    throw new TransferError(
      `Unsupported version ${value.version}; expected ${BACKUP_VERSION}`,
      BACKUP_MESSAGES.newerVersion,
    );
  }
};

const buildHousehold = backupDocument =>
  addCareEvents(
    {
      ...EMPTY_HOUSEHOLD,
      boxes: backupDocument.boxes.map(box => ({
        ...box,
        lastScoopAt: null,
        lastFullChangeAt: null,
      })),
      cats: backupDocument.cats,
      boxCats: backupDocument.boxCats,
      healthNotes: backupDocument.healthNotes,
      vetVisits: backupDocument.vetVisits,
      pausePeriods: normalizePeriods(backupDocument.pausePeriods),
      settings: {...backupDocument.settings, onboarded: true},
      streakCache: {
        ...EMPTY_HOUSEHOLD.streakCache,
        best: backupDocument.bestStreak,
      },
    },
    backupDocument.careEvents,
  );

// Resolves to {createdDate, household, photos}. photos is a list of
// {photoUri, base64}.
export const parseBackup = async (text, {onProgress} = {}) => {
  const value = parseJson(text);
  assertSupportedFormat(value);
  const backupDocument = await validateBackup(value, {
    describeIssue: describeFileIssue,
    onProgress,
  });
  return {
    createdDate: backupDocument.createdDate,
    household: buildHousehold(backupDocument),
    photos: backupDocument.photos,
  };
};
