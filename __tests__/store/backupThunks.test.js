import {generateHousehold} from '../../dev/generateHousehold';
import {countRecords} from '../../src/domain/backup/countRecords';
import {selectDevice} from '../../src/store/selectors';
import {saveBackup} from '../../src/store/thunks/backupThunks';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {DEFAULT_NOW, createHousehold} from '../support/factories';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {
  createTestStore,
  flushPromises,
  launchStore,
} from '../support/testStore';
import {
  createPopulatedApp,
  expectRisingProgress,
  getSharedText,
  pickFile,
  readAppData,
  restoreText,
} from './transferSupport';

const getLastBackupDate = store =>
  selectDevice(store.getState()).lastBackupDate;

const runRoundTrip = async app => {
  await app.store.dispatch(saveBackup());
  await app.store.dispatch(eraseAllData());
  await flushPromises();
  expect(selectDecodedHousehold(app.store.getState()).boxes).toEqual([]);
  await restoreText(app, getSharedText(app));
};

test('backup, erase and restore give equal records, photos and best streak', async () => {
  const app = await createPopulatedApp();
  const expected = readAppData(app);

  await runRoundTrip(app);

  const {household, photos} = readAppData(app);
  expect(household).toEqual(expected.household);
  expect(household.streakCache.best).toBe(12);
  expect(photos).toEqual({
    'photos/upstairs.jpg': 'Ym94',
    'photos/miso.png': 'Y2F0cw==',
  });
});

test('50,000 events survive backup, erase, restore and a restart', async () => {
  const app = await createTestStore({
    household: generateHousehold({
      now: Date.parse(DEFAULT_NOW),
      boxCount: 14,
      dayCount: 1725,
    }),
  });
  const expectedHousehold = selectDecodedHousehold(app.store.getState());

  await runRoundTrip(app);

  const household = selectDecodedHousehold(
    (await launchStore(app.services)).getState(),
  );
  expect(countRecords(household).eventCount).toBe(50025);
  expect(household).toEqual(expectedHousehold);
});

test('saveBackup shares a JSON file named after the local date', async () => {
  setTimeZone('Pacific/Auckland');
  const {services, store} = await createTestStore({
    household: createHousehold(),
  });

  await store.dispatch(saveBackup());

  expect(services.fileTransfer.getSharedItems()).toMatchObject([
    {fileName: 'sandglow-backup-2027-01-10.json', mimeType: 'application/json'},
  ]);
});

test.each([
  ['completed', '2027-01-09'],
  ['cancelled', null],
  ['failed', null],
])('after a %s share, lastBackupDate is %s', async (status, expectedDate) => {
  const {services, store} = await createPopulatedApp();
  services.fileTransfer.setShareOutcome(status);

  const result = await store.dispatch(saveBackup());

  expect(result.status).toBe(status);
  expect(getLastBackupDate(store)).toBe(expectedDate);
});

test('saveBackup reports a full disk', async () => {
  const {services, store} = await createPopulatedApp();
  services.fileTransfer.setDiskFull(true);

  expect(await store.dispatch(saveBackup())).toEqual({
    status: 'failed',
    message: expect.stringContaining('free space'),
  });
});

test.each([
  ['missing', files => files.delete('photos/miso.png')],
  ['empty', files => files.set('photos/miso.png', '')],
])('a cat whose photo file is %s is saved without it', async (_, editFiles) => {
  const app = await createPopulatedApp();
  editFiles(app.photoFiles);

  await app.store.dispatch(saveBackup());

  const {backup} = await pickFile(app, {text: getSharedText(app)});
  expect(backup.household.cats).toMatchObject([{name: 'Miso', photoUri: null}]);
});

test('saveBackup leaves out a photo that no record uses', async () => {
  const app = await createPopulatedApp();
  app.photoFiles.set('photos/unused.jpg', 'AAAA');

  await app.store.dispatch(saveBackup());

  expect(JSON.parse(getSharedText(app)).photos).toHaveLength(2);
});

test('saveBackup names the owner of a photo that cannot be read', async () => {
  const {services, store} = await createPopulatedApp();
  jest
    .spyOn(services.photoStore, 'readPhoto')
    .mockRejectedValue(new Error('EIO'));

  expect(await store.dispatch(saveBackup())).toEqual({
    status: 'failed',
    message: expect.stringContaining('The photo of Upstairs couldn’t be read'),
  });
});

test('saveBackup reports progress from 0 to 1', async () => {
  const {store} = await createPopulatedApp();
  const onProgress = jest.fn();

  await store.dispatch(saveBackup({onProgress}));

  expectRisingProgress(onProgress);
});
