import {countRecords} from '../../src/domain/backup/countRecords';
import {parseBackup} from '../../src/domain/backup/parseBackup';
import {listAllEvents} from '../../src/domain/careEventIndex';
import backupVersion1 from '../fixtures/backupVersion1.json';

const BACKUP_TEXT = JSON.stringify(backupVersion1, null, 2);

const parseEditedBackup = editDocument => {
  const backupDocument = JSON.parse(BACKUP_TEXT);
  editDocument(backupDocument);
  return parseBackup(JSON.stringify(backupDocument));
};

// path is a list of keys joined by dots.
const parseWithValue = (path, value) =>
  parseEditedBackup(backupDocument => {
    const keys = path.split('.');
    const lastKey = keys.pop();
    keys.reduce((parent, key) => parent[key], backupDocument)[lastKey] = value;
  });

const expectRejection = (promise, expectedText) =>
  expect(promise).rejects.toHaveProperty(
    'userMessage',
    expect.stringContaining(expectedText),
  );

const reverseKeys = (_, value) =>
  value?.constructor.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test('the version 1 fixture opens with every record and setting', async () => {
  const {createdDate, household, photos} = await parseBackup(BACKUP_TEXT);

  expect(createdDate).toBe('2027-01-09');
  expect(photos).toEqual(backupVersion1.photos);
  expect(listAllEvents(household.careEventsByMonth)).toEqual(
    backupVersion1.careEvents,
  );
  expect(household).toMatchObject({
    boxes: backupVersion1.boxes,
    cats: backupVersion1.cats,
    boxCats: backupVersion1.boxCats,
    healthNotes: backupVersion1.healthNotes,
    vetVisits: backupVersion1.vetVisits,
    pausePeriods: backupVersion1.pausePeriods,
    settings: {...backupVersion1.settings, onboarded: true},
    streakCache: {current: 0, best: 21, computedForDate: null},
  });
});

test('countRecords counts each kind of record, archived boxes included', async () => {
  const {household} = await parseBackup(BACKUP_TEXT);

  expect(countRecords(household)).toEqual({
    boxCount: 3,
    catCount: 2,
    eventCount: 5,
    noteCount: 3,
    visitCount: 2,
    photoCount: 2,
  });
});

test.each([
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
  ['tab indentation', JSON.stringify(backupVersion1, null, '\t')],
  ['no indentation', JSON.stringify(backupVersion1)],
  ['another key order', JSON.stringify(backupVersion1, reverseKeys)],
  ['instants without milliseconds', BACKUP_TEXT.replaceAll('.000Z', 'Z')],
  [
    'an instant with an offset',
    BACKUP_TEXT.replace(
      '2026-07-14T23:30:00.000Z',
      '2026-07-15T00:30:00+01:00',
    ),
  ],
])('a backup saved again with %s reads the same', async (_, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(BACKUP_TEXT));
});

test('the last scoop and full change come from the events, not from the file', async () => {
  const {household} = await parseWithValue(
    'boxes.1.lastScoopAt',
    '2030-01-01T00:00:00.000Z',
  );

  expect(household.boxes[1]).toMatchObject({
    lastScoopAt: '2027-01-08T19:20:00.000Z',
    lastFullChangeAt: '2027-01-07T09:15:00.000Z',
  });
});

test('events in any order are indexed oldest first', async () => {
  const {household} = await parseEditedBackup(({careEvents}) =>
    careEvents.reverse(),
  );

  expect(household.careEventsByMonth['2027-01'][0].at).toBe(
    '2027-01-07T08:00:00.000Z',
  );
});

test('overlapping pause periods are joined', async () => {
  const {household} = await parseWithValue('pausePeriods.1', {
    startDate: '2027-01-01',
    endDate: '2027-01-03',
  });

  expect(household.pausePeriods).toEqual([
    {startDate: '2027-01-01', endDate: '2027-01-05'},
  ]);
});

test('two open periods of a box become one', async () => {
  const {household} = await parseWithValue(
    'boxes.1.activePeriods.0.endDate',
    null,
  );

  expect(household.boxes[1].activePeriods).toEqual([
    {startDate: '2026-07-01', endDate: null},
  ]);
});

test('a __proto__ key in a record is ignored', async () => {
  const text = BACKUP_TEXT.replace(
    '"name"',
    '"__proto__": {"isInjected": true}, "name"',
  );

  const {household} = await parseBackup(text);

  expect(household.boxes[0].isInjected).toBeUndefined();
  expect(Object.keys(household.boxes[0])).not.toContain('__proto__');
});

test('a backup with text before it is reported as damaged', async () => {
  await expectRejection(parseBackup(`// January\n${BACKUP_TEXT}`), 'damaged');
});

test.each([
  ['version', '1', 'version number'],
  ['bestStreak', -1, 'best streak'],
  ['settings.reminderTime', '25:00', 'setting'],
  ['careEvents', undefined, 'detail'],
  ['boxes.0', null, 'detail'],
  ['boxes.0.name', ' ', 'name'],
  ['boxes.0.scoopIntervalHours', 0, 'scoop schedule'],
  ['boxes.0.activePeriods', [], 'record of days'],
  ['boxes.0.activePeriods.0.endDate', '2027-01-05', 'record of days'],
  ['boxes.0.activePeriods.0.startDate', '9999-12-31', 'record of days'],
  ['boxes.0.archived', true, 'record of days'],
  ['cats.0.birthDate', '2021-02-29', 'birth date'],
  ['careEvents.0.type', 'wash', 'kind of care'],
  ['careEvents.0.at', '2027-02-30T08:00:00.000Z', 'time'],
  ['careEvents.0.at', '2027-01-07T08:00:00', 'time'],
  ['careEvents.0.localDate', '2027-02-30', 'date'],
  ['careEvents.0.localDate', '__proto__', 'date'],
  ['healthNotes.0.text', '', 'text'],
  ['healthNotes.1.weightKg', null, 'weight'],
  ['vetVisits.0.followUpDate', '2027-01-04', 'follow-up date'],
  ['pausePeriods.0.endDate', null, 'last day'],
  ['pausePeriods.0.endDate', '2027-01-01', 'last day'],
  ['photos.0.base64', '', 'picture'],
  ['photos.0.base64', 'AAAAA', 'picture'],
  ['photos.0.base64', 'A!AA', 'picture'],
  ['photos.0.base64', 'AA=A', 'picture'],
])('a backup whose %s is %j is rejected', async (path, value, label) => {
  await expectRejection(parseWithValue(path, value), `damaged ${label}`);
});

test.each([
  ['healthNotes.0.catId', 'unknown', 'a health note whose cat is missing'],
  ['vetVisits.0.catId', 'constructor', 'a vet visit whose cat is missing'],
  ['careEvents.0.boxId', '__proto__', 'whose box is missing'],
  ['boxCats.0.boxId', 'unknown', 'whose box is missing'],
  ['boxCats.0.catId', 'unknown', 'whose cat is missing'],
  ['boxes.0.photoUri', 'photos/other.jpg', 'a box whose photo is missing'],
  ['cats.0.photoUri', 'photos/other.jpg', 'a cat whose photo is missing'],
])('a dangling %s of %j is rejected', async (path, value, expectedText) => {
  await expectRejection(parseWithValue(path, value), expectedText);
});

test.each([
  'boxes',
  'cats',
  'boxCats',
  'careEvents',
  'healthNotes',
  'vetVisits',
  'photos',
])('a duplicate in %s is rejected', async name => {
  const promise = parseEditedBackup(backupDocument =>
    backupDocument[name].push(backupDocument[name][0]),
  );

  await expectRejection(promise, 'listed twice');
});
