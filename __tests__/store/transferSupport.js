import {createFakePhotoStore} from '../../dev/fakePhotoStore';
import {selectDevice} from '../../src/store/selectors';
import {pickBackup, restoreBackup} from '../../src/store/thunks/restoreThunks';
import backupVersion1 from '../fixtures/backupVersion1.json';
import {
  createBox,
  createCat,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createNote,
  createVisit,
} from '../support/factories';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {createTestStore, flushPromises} from '../support/testStore';

export const FIXTURE_TEXT = JSON.stringify(backupVersion1);

// Resolves to {store, services, photoFiles}, with every kind of record stored.
export const createPopulatedApp = async () => {
  const photoFiles = new Map([
    ['photos/upstairs.jpg', 'Ym94'],
    ['photos/miso.png', 'Y2F0cw=='],
  ]);
  const household = createHousehold({
    boxes: [createBox({photoUri: 'photos/upstairs.jpg'})],
    cats: [createCat({photoUri: 'photos/miso.png'})],
    boxCats: [createLink()],
    events: createJanuaryScoops([7, 8]),
    healthNotes: [createNote()],
    vetVisits: [createVisit()],
    pausePeriods: [{startDate: '2027-01-02', endDate: '2027-01-04'}],
    settings: {weightUnit: 'lb'},
    streakCache: {current: 0, best: 12, computedForDate: null},
  });
  const photoStore = createFakePhotoStore({files: photoFiles});
  return {...(await createTestStore({household, photoStore})), photoFiles};
};

// Everything that a restore replaces, in memory and on disk.
export const readAppData = ({store, services, photoFiles}) => ({
  household: selectDecodedHousehold(store.getState()),
  device: selectDevice(store.getState()),
  storedEntries: services.keyValueStore.getEntries(),
  photos: Object.fromEntries(photoFiles),
});

export const getSharedText = ({services}) =>
  services.fileTransfer.getSharedItems().at(-1).text;

export const pickFile = ({store, services}, file, options) => {
  services.fileTransfer.setPickedFile(file);
  return store.dispatch(pickBackup(options));
};

export const restoreText = async (app, text, options) => {
  const {backup} = await pickFile(app, {text});
  const result = await app.store.dispatch(restoreBackup(backup, options));
  await flushPromises();
  return result;
};

export const expectRisingProgress = onProgress => {
  const fractions = onProgress.mock.calls.map(([fraction]) => fraction);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  expect(new Set(fractions).size).toBeGreaterThan(2);
};
