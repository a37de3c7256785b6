import {createFakeFileTransfer} from '../../dev/fakeFileTransfer';
import {pickBackup} from '../../src/store/thunks/restoreThunks';
import backupVersion1 from '../fixtures/backupVersion1.json';
import {createTestStore, flushPromises} from '../support/testStore';
import {
  FIXTURE_TEXT,
  createPopulatedApp,
  expectRisingProgress,
  pickFile,
  readAppData,
} from './transferSupport';

const [firstEvent, secondEvent] = backupVersion1.careEvents;

const createFile = changes => ({
  text: JSON.stringify({...backupVersion1, ...changes}),
});

const createFileWithPhotoUri = photoUri => ({
  text: FIXTURE_TEXT.replaceAll(backupVersion1.photos[0].photoUri, photoUri),
});

test.each([
  ['a truncated file', {text: FIXTURE_TEXT.slice(0, 900)}, 'is incomplete'],
  ['an empty file', {text: ''}, 'is empty'],
  ['another app’s JSON', {text: '{"version": 7}'}, 'isn’t a Sandglow backup'],
  ['a JSON null', {text: 'null'}, 'isn’t a Sandglow backup'],
  ['a CSV file', {text: 'Date,Time\r\n'}, 'isn’t a Sandglow backup'],
  ['a newer version', createFile({version: 2, boxes: 0}), 'newer version'],
  [
    'an event whose box is missing',
    createFile({careEvents: [{...firstEvent, boxId: 'unknown'}]}),
    'a scoop or full change whose box is missing',
  ],
  [
    'a duplicate id',
    createFile({careEvents: [firstEvent, {...secondEvent, id: firstEvent.id}]}),
    'a scoop or full change that is listed twice',
  ],
  ['a file over 100 MB', {text: FIXTURE_TEXT, size: 100000001}, 'over 100 MB'],
  ...['../x.jpg', 'photos/../x.jpg', '/x.jpg', 'photos/%2e%2e%2fx.jpg'].map(
    photoUri => [
      `the photo name ${photoUri}`,
      createFileWithPhotoUri(photoUri),
      'damaged photo name',
    ],
  ),
])('%s gets a message and changes nothing', async (_, file, expectedText) => {
  const app = await createPopulatedApp();
  const expectedData = readAppData(app);

  const result = await pickFile(app, file);
  await flushPromises();

  expect(result).toEqual({
    status: 'failed',
    message: expect.stringContaining(expectedText),
  });
  expect(readAppData(app)).toEqual(expectedData);
});

test('the size is checked before the file is read', async () => {
  const file = {name: 'large.json', size: 100000001, text: jest.fn()};
  const fileTransfer = createFakeFileTransfer({chooseFile: async () => file});
  const {store} = await createTestStore({fileTransfer});

  const {message} = await store.dispatch(pickBackup());

  expect(message).toContain('over 100 MB');
  expect(file.text).not.toHaveBeenCalled();
});

test('a file of exactly 100 MB is accepted', async () => {
  const file = {text: FIXTURE_TEXT, size: 100000000};

  const {status} = await pickFile(await createTestStore(), file);

  expect(status).toBe('completed');
});

test('a valid file gives a backup and changes nothing', async () => {
  const app = await createPopulatedApp();
  const expectedData = readAppData(app);

  const result = await pickFile(app, {text: FIXTURE_TEXT});
  await flushPromises();

  expect(result).toMatchObject({
    status: 'completed',
    backup: {createdDate: '2027-01-09'},
  });
  expect(readAppData(app)).toEqual(expectedData);
});

test('a cancelled picker reports no progress', async () => {
  const {store} = await createTestStore();
  const onProgress = jest.fn();

  const result = await store.dispatch(pickBackup({onProgress}));

  expect(result).toEqual({status: 'cancelled'});
  expect(onProgress).not.toHaveBeenCalled();
});

test('pickBackup reports progress from 0 to 1', async () => {
  const onProgress = jest.fn();

  await pickFile(await createTestStore(), {text: FIXTURE_TEXT}, {onProgress});

  expectRisingProgress(onProgress);
});

test('pickBackup reports a file that cannot be read', async () => {
  const app = await createTestStore();
  app.services.fileTransfer.setDiskFull(true);

  expect(await pickFile(app, {text: FIXTURE_TEXT})).toEqual({
    status: 'failed',
    message: expect.stringContaining('couldn’t be read'),
  });
});

test.each([
  ['a valid', FIXTURE_TEXT],
  ['an invalid', '{'],
])('%s file leaves no copy in the cache', async (_, text) => {
  const app = await createTestStore();

  await pickFile(app, {text});

  expect(app.services.fileTransfer.getCachedFileNames()).toEqual([]);
});
