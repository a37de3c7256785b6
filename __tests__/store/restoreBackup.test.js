import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {
  selectBoxById,
  selectBoxes,
  selectDevice,
  selectIsOnboarded,
  selectStorageStatus,
} from '../../src/store/selectors';
import {saveBackup} from '../../src/store/thunks/backupThunks';
import backupVersion1 from '../fixtures/backupVersion1.json';
import {
  createTestServices,
  createTestStore,
  launchStore,
} from '../support/testStore';
import {
  FIXTURE_TEXT,
  createPopulatedApp,
  expectRisingProgress,
  getSharedText,
  readAppData,
  restoreText,
} from './transferSupport';

const FIXTURE_BOX_NAMES = ['Upstairs', 'Laundry', 'Porch'];

// Its first photo has the name of a photo that createPopulatedApp stores.
const COLLIDING_TEXT = FIXTURE_TEXT.replaceAll(
  backupVersion1.photos[0].photoUri,
  'photos/upstairs.jpg',
);

const listBoxNames = store =>
  selectBoxes(store.getState()).map(box => box.name);

const createAppWithRoot = root =>
  createTestStore({keyValueStore: createFakeKeyValueStore({root})});

const failStorageWrite = ({keyValueStore}) =>
  jest
    .spyOn(keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

const failSecondPhotoWrite = ({photoStore}) => {
  const {writePhoto} = photoStore;
  jest
    .spyOn(photoStore, 'writePhoto')
    .mockImplementationOnce(writePhoto)
    .mockImplementationOnce(async (photoUri, base64) => {
      await writePhoto(photoUri, base64.slice(0, 4));
      throw new Error('ENOSPC');
    });
};

test('a restore replaces the stored household', async () => {
  const app = await createPopulatedApp();

  const result = await restoreText(app, FIXTURE_TEXT);

  expect(result).toEqual({status: 'completed'});
  expect(listBoxNames(await launchStore(app.services))).toEqual(
    FIXTURE_BOX_NAMES,
  );
});

test('a restore leaves only the photos of the backup', async () => {
  const app = await createPopulatedApp();

  await restoreText(app, FIXTURE_TEXT);

  expect([...app.photoFiles]).toEqual(
    backupVersion1.photos.map(({photoUri, base64}) => [photoUri, base64]),
  );
});

test('a photo whose name is taken is restored under another name', async () => {
  const app = await createPopulatedApp();

  await restoreText(app, COLLIDING_TEXT);

  const [{photoUri}] = selectBoxes(app.store.getState());
  expect(app.photoFiles.get(photoUri)).toBe(backupVersion1.photos[0].base64);
  expect(app.photoFiles.has('photos/upstairs.jpg')).toBe(false);
});

test('a household with a renamed photo can be saved again', async () => {
  const app = await createPopulatedApp();
  await restoreText(app, COLLIDING_TEXT);

  await app.store.dispatch(saveBackup());

  expect(JSON.parse(getSharedText(app)).photos).toHaveLength(2);
});

test.each([
  ['the second photo', failSecondPhotoWrite],
  ['the records', failStorageWrite],
])(
  'a failed write of %s leaves the old household whole',
  async (_, failWrite) => {
    const app = await createPopulatedApp();
    const expectedData = readAppData(app);
    failWrite(app.services);

    const result = await restoreText(app, COLLIDING_TEXT);

    expect(result).toEqual({
      status: 'failed',
      message: expect.stringContaining('nothing has changed'),
    });
    expect(readAppData(app)).toEqual(expectedData);
  },
);

test('a restore succeeds after a failed one', async () => {
  const app = await createPopulatedApp();
  failStorageWrite(app.services);
  await restoreText(app, FIXTURE_TEXT);

  await restoreText(app, FIXTURE_TEXT);

  expect(listBoxNames(app.store)).toEqual(FIXTURE_BOX_NAMES);
});

test('a restore on a fresh install completes onboarding', async () => {
  const app = await createTestStore();

  await restoreText(app, FIXTURE_TEXT);

  expect(selectIsOnboarded(app.store.getState())).toBe(true);
});

test.each([
  ['unreadable', '{"schemaVer'],
  ['newerVersion', '{"schemaVersion": 99}'],
])('a restore recovers from the storage status %s', async (status, root) => {
  const app = await createAppWithRoot(root);
  expect(selectStorageStatus(app.store.getState())).toBe(status);

  await restoreText(app, FIXTURE_TEXT);

  expect(selectStorageStatus(app.store.getState())).toBe('ready');
  expect(listBoxNames(app.store)).toEqual(FIXTURE_BOX_NAMES);
  expect(await app.services.photoStore.listPhotos()).toHaveLength(2);
});

test('a failed restore keeps the bytes of unreadable storage', async () => {
  const app = await createAppWithRoot('{"schemaVer');
  failStorageWrite(app.services);

  await restoreText(app, FIXTURE_TEXT);

  expect(app.services.keyValueStore.getEntries()).toEqual({
    root: '{"schemaVer',
  });
});

test('a restore sets lastBackupDate to the date of the backup', async () => {
  const app = await createTestStore({now: '2027-03-01T12:00:00Z'});

  await restoreText(app, FIXTURE_TEXT);

  expect(selectDevice(app.store.getState()).lastBackupDate).toBe('2027-01-09');
});

test('a restore rewrites the widget snapshot', async () => {
  const app = await createPopulatedApp();

  await restoreText(app, FIXTURE_TEXT);

  const {boxes} = app.services.widgetBridge.getDisplayedSnapshot();
  expect(boxes.map(box => box.name).sort()).toEqual(['Laundry', 'Upstairs']);
});

test.each(['granted', 'undetermined'])(
  'a restore schedules the reminder when permission is %s',
  async permission => {
    const services = await createTestServices();
    services.notifier.setPermission(permission);
    const store = await launchStore(services);

    await restoreText({services, store}, FIXTURE_TEXT);

    expect(services.notifier.listPending()).toContainEqual(
      expect.objectContaining({fireAt: Date.parse('2027-01-09T20:30:00Z')}),
    );
  },
);

test('a restore completes while the permission prompt is open', async () => {
  const app = await createTestStore();
  jest
    .spyOn(app.services.notifier, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));

  expect(await restoreText(app, FIXTURE_TEXT)).toEqual({status: 'completed'});
});

test('a box whose id is __proto__ is restored like any other', async () => {
  const app = await createTestStore();
  const text = FIXTURE_TEXT.replaceAll(backupVersion1.boxes[0].id, '__proto__');

  await restoreText(app, text);

  const store = await launchStore(app.services);
  expect(selectBoxById(store.getState(), '__proto__')).toMatchObject({
    name: 'Upstairs',
    lastScoopAt: '2027-01-08T19:20:00.000Z',
  });
  expect(app.services.logger.getEntries()).toEqual([]);
});

test('restoreBackup reports progress from 0 to 1', async () => {
  const onProgress = jest.fn();

  await restoreText(await createTestStore(), FIXTURE_TEXT, {onProgress});

  expectRisingProgress(onProgress);
});
