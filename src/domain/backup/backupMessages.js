import {BACKUP_FORMAT, MAX_BACKUP_MEGABYTES} from './backupFormat';

const CHOOSE_BACKUP = `Look for a file whose name starts with “${BACKUP_FORMAT}”.`;
const TRY_ANOTHER = 'Try another copy, or an earlier backup.';

export const BACKUP_MESSAGES = {
  notBackup: `That file isn’t a Sandglow backup. ${CHOOSE_BACKUP}`,
  fileTooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, more than a backup can be. ${CHOOSE_BACKUP}`,
  emptyFile: `That file is empty. ${TRY_ANOTHER}`,
  invalidJson: `That file is incomplete or damaged. ${TRY_ANOTHER}`,
  newerVersion:
    'This backup is from a newer version of Sandglow. Update the app, then try again.',
  readFailed:
    'That file couldn’t be read. Check that it’s a Sandglow backup and has finished downloading, then try again.',
  restoreFailed:
    'The backup couldn’t be copied to this phone, so nothing has changed. Check that there’s some free space, then try again.',
  saveFailed:
    'The file couldn’t be written. Check that there’s some free space, then try again.',
  householdTooLarge: `Your records and photos come to over ${MAX_BACKUP_MEGABYTES} MB, more than a backup can hold. Remove a few photos, then try again.`,
};

const RECORD_LABELS = {
  boxes: 'a box',
  cats: 'a cat',
  boxCats: 'a link between a cat and a box',
  careEvents: 'a scoop or full change',
  healthNotes: 'a health note',
  vetVisits: 'a vet visit',
  pausePeriods: 'a time away',
  photos: 'a photo',
};

const FIELD_LABELS = {
  name: 'name',
  photoUri: 'photo name',
  base64: 'picture',
  scoopIntervalHours: 'scoop schedule',
  fullChangeIntervalDays: 'full-change schedule',
  activePeriods: 'record of days in use',
  birthDate: 'birth date',
  notes: 'note',
  type: 'kind of care',
  at: 'time',
  localDate: 'date',
  date: 'date',
  startDate: 'first day',
  endDate: 'last day',
  followUpDate: 'follow-up date',
  text: 'text',
  tag: 'tag',
  weightKg: 'weight',
  clinic: 'clinic',
  reason: 'reason',
  version: 'version number',
  createdDate: 'date',
  settings: 'setting',
  bestStreak: 'best streak',
};

const describeField = fieldName =>
  `a missing or damaged ${FIELD_LABELS[fieldName] ?? 'detail'}`;

const DESCRIBERS_BY_ISSUE_TYPE = {
  invalidHeader: ({fieldName}) => describeField(fieldName),
  invalidRecord: ({collectionName, fieldName}) =>
    `${RECORD_LABELS[collectionName]} with ${describeField(fieldName)}`,
  duplicateRecord: ({collectionName}) =>
    `${RECORD_LABELS[collectionName]} that is listed twice`,
  missingReference: ({collectionName, fieldName}) => {
    const target = {boxId: 'box', catId: 'cat', photoUri: 'photo'}[fieldName];
    return `${RECORD_LABELS[collectionName]} whose ${target} is missing`;
  },
};

const describeIssue = issue => DESCRIBERS_BY_ISSUE_TYPE[issue.type](issue);

export const describeFileIssue = issue =>
  `This backup has ${describeIssue(issue)}. ${TRY_ANOTHER}`;

export const describeHouseholdIssue = issue =>
  `Your records have ${describeIssue(issue)}. Edit or delete it, then try again.`;

export const describeUnreadablePhoto = ownerName =>
  `The photo of ${ownerName} couldn’t be read. Change or remove it, then try again.`;
