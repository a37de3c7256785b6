import {createFakeFileTransfer} from '../../dev/fakeFileTransfer';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {exportHistory, shareText} from '../../src/store/thunks/exportThunks';
import {createCat, createHousehold, createNote} from '../support/factories';
import {createTestStore} from '../support/testStore';
import {createPopulatedApp, expectRisingProgress} from './transferSupport';

const SUMMARY = {title: 'Miso', text: 'Vet summary'};
const THUNKS = [
  ['exportHistory', exportHistory()],
  ['shareText', shareText(SUMMARY)],
];

test('exportHistory shares a CSV file in the chosen weight unit', async () => {
  const {services, store} = await createTestStore({
    household: createHousehold({
      cats: [createCat()],
      healthNotes: [createNote({tag: 'weight', weightKg: 4.5})],
      settings: {weightUnit: 'lb'},
    }),
  });

  const result = await store.dispatch(exportHistory());

  expect(result).toEqual({status: 'completed'});
  expect(services.fileTransfer.getSharedItems()).toEqual([
    {
      fileName: 'sandglow-history-2027-01-09.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('"9.92","lb"'),
    },
  ]);
});

test('exportHistory reports progress from 0 to 1', async () => {
  const {store} = await createPopulatedApp();
  const onProgress = jest.fn();

  await store.dispatch(exportHistory({onProgress}));

  expectRisingProgress(onProgress);
});

test('erasing removes an exported file from the cache', async () => {
  const {services, store} = await createPopulatedApp();
  await store.dispatch(exportHistory());
  expect(services.fileTransfer.getCachedFileNames()).toHaveLength(1);

  await store.dispatch(eraseAllData());

  expect(services.fileTransfer.getCachedFileNames()).toEqual([]);
});

test('shareText shares the text', async () => {
  const onShare = jest.fn();
  const fileTransfer = createFakeFileTransfer({onShare});
  const {store} = await createTestStore({fileTransfer});

  const result = await store.dispatch(shareText(SUMMARY));

  expect(result).toEqual({status: 'completed'});
  expect(onShare).toHaveBeenCalledWith({
    fileName: 'Miso.txt',
    mimeType: 'text/plain',
    text: 'Vet summary',
  });
});

test.each(THUNKS)('%s reports a cancelled share', async (_, thunk) => {
  const {services, store} = await createPopulatedApp();
  services.fileTransfer.setShareOutcome('cancelled');

  expect(await store.dispatch(thunk)).toEqual({status: 'cancelled'});
});

test.each(THUNKS)('%s reports a failed share', async (_, thunk) => {
  const {services, store} = await createPopulatedApp();
  services.fileTransfer.setShareOutcome('failed');

  expect(await store.dispatch(thunk)).toEqual({
    status: 'failed',
    message: expect.stringContaining('couldn’t be'),
  });
});
