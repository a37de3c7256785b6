import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {selectBoxes, selectStorageStatus} from '../../src/store/selectors';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {launchApp} from '../../src/store/thunks/lifecycleThunks';
import {createEvent, createHousehold} from '../support/factories';
import {
  createTestServices,
  createTestStore,
  flushPromises,
  launchStore,
} from '../support/testStore';

const household = createHousehold({events: [createEvent('2026-12-30T08:00')]});

// This value parses, and fails only when the streak is counted.
const launchWithInvalidBox = async () => {
  const {keyValueStore} = await createTestServices({household});
  const validEntries = keyValueStore.getEntries();
  const {services, store} = await createTestStore({
    keyValueStore: createFakeKeyValueStore({
      ...validEntries,
      'boxes/0': '[{}]',
    }),
  });
  return {services, store, validEntries};
};

test('a record without its fields makes storage unreadable', async () => {
  const {store} = await launchWithInvalidBox();

  expect(selectStorageStatus(store.getState())).toBe('unreadable');
});

test('a second launch loads storage after an invalid record is repaired', async () => {
  const {services, store, validEntries} = await launchWithInvalidBox();
  await services.keyValueStore.setMany(validEntries);

  store.dispatch(launchApp());
  await flushPromises();

  expect(selectStorageStatus(store.getState())).toBe('ready');
  expect(selectBoxes(store.getState())).toMatchObject([{name: 'Upstairs'}]);
});

test('eraseAllData recovers from a record without its fields', async () => {
  const {store} = await launchWithInvalidBox();

  store.dispatch(eraseAllData());
  await flushPromises();

  expect(selectStorageStatus(store.getState())).toBe('ready');
});

test('a scoop during the write of eraseAllData is never stored', async () => {
  const {services, store} = await createTestStore({household});
  const writeEntries = services.keyValueStore.setMany;
  const setMany = jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockImplementationOnce(entries => {
      store.dispatch(scoopHousehold());
      return writeEntries(entries);
    });

  await store.dispatch(eraseAllData());
  await flushPromises();

  expect(JSON.stringify(setMany.mock.calls)).not.toContain('Upstairs');
});

test('the next launch removes the keys that eraseAllData failed to remove', async () => {
  const {services, store} = await createTestStore({household});
  const removeMany = jest
    .spyOn(services.keyValueStore, 'removeMany')
    .mockRejectedValue(new Error('Disk I/O error'));
  await store.dispatch(eraseAllData());
  await flushPromises();
  removeMany.mockRestore();

  await launchStore(services);

  expect((await services.keyValueStore.getAllKeys()).sort()).toEqual([
    'device/0',
    'root',
    'settings/0',
    'streakCache/0',
  ]);
});
