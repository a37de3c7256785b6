import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {listAllEvents} from '../../src/domain/careEventIndex';
import {createAppStore} from '../../src/store/createAppStore';
import {createStorageEngine} from '../../src/store/persistence/createStorageEngine';
import {INITIAL_PERSISTED_STATE} from '../../src/store/rootReducer';
import {
  selectHasSaveFailed,
  selectStorageStatus,
} from '../../src/store/selectors';
import {householdActions} from '../../src/store/slices/householdSlice';
import {
  deleteCareEvent,
  scoopHousehold,
} from '../../src/store/thunks/careThunks';
import {
  launchApp,
  loadState,
  saveState,
} from '../../src/store/thunks/lifecycleThunks';
import {createEvent, createHousehold} from '../support/factories';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {
  createTestServices,
  createTestStore,
  flushPromises,
  launchStore,
} from '../support/testStore';

const decemberScoop = createEvent('2026-12-30T08:00');
const household = createHousehold({events: [decemberScoop]});

const countEvents = store =>
  listAllEvents(selectDecodedHousehold(store.getState()).careEventsByMonth)
    .length;

const attemptChange = async store => {
  store.dispatch(householdActions.settingsUpdated({weightUnit: 'lb'}));
  await store.dispatch(saveState());
  await flushPromises();
};

const createServicesWithEntries = async editEntries => {
  const {keyValueStore} = await createTestServices({household});
  const entries = keyValueStore.getEntries();
  editEntries(entries);
  return createTestServices({keyValueStore: createFakeKeyValueStore(entries)});
};

afterEach(() => jest.useRealTimers());

test('a restart loads the household that was saved', async () => {
  const {services, store} = await createTestStore({household});
  store.dispatch(scoopHousehold());
  await flushPromises();

  const restartedStore = await launchStore(services);

  expect(selectDecodedHousehold(restartedStore.getState())).toEqual(
    selectDecodedHousehold(store.getState()),
  );
});

test('a change is saved while timers are paused', async () => {
  jest.useFakeTimers();
  const {services, store} = await createTestStore({household});

  store.dispatch(scoopHousehold());
  await flushPromises();

  expect(countEvents(await launchStore(services))).toBe(2);
});

test('a scoop writes only the changed chunks, in one transaction', async () => {
  const {services, store} = await createTestStore({household});
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');

  store.dispatch(scoopHousehold());
  await flushPromises();

  expect(
    setMany.mock.calls.map(([entries]) => Object.keys(entries).sort()),
  ).toEqual([
    ['boxes/0', 'careEvents/2027-01/0', 'root', 'settings/0', 'streakCache/0'],
  ]);
});

test('deleting the last event of a month removes its key', async () => {
  const {services, store} = await createTestStore({household});

  store.dispatch(deleteCareEvent(decemberScoop));
  await flushPromises();

  expect(await services.keyValueStore.getAllKeys()).not.toContain(
    'careEvents/2026-12/0',
  );
});

test.each(['getItem', 'getMany'])(
  'a failed %s leaves the stored bytes untouched',
  async method => {
    const services = await createTestServices({household});
    const expectedEntries = services.keyValueStore.getEntries();
    jest
      .spyOn(services.keyValueStore, method)
      .mockRejectedValue(new Error('Disk I/O error'));

    const store = await launchStore(services);
    await attemptChange(store);

    expect(selectStorageStatus(store.getState())).toBe('unreadable');
    expect(services.keyValueStore.getEntries()).toEqual(expectedEntries);
  },
);

test('a read that takes 6 seconds writes nothing and then loads', async () => {
  jest.useFakeTimers();
  const services = await createTestServices({household});
  const expectedEntries = services.keyValueStore.getEntries();
  jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockImplementation(
      key =>
        new Promise(resolve => setTimeout(resolve, 6000, expectedEntries[key])),
    );
  const store = createAppStore(services);

  store.dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(5999);
  const entriesDuringRead = services.keyValueStore.getEntries();
  await jest.advanceTimersByTimeAsync(1);

  expect(entriesDuringRead).toEqual(expectedEntries);
  expect(countEvents(store)).toBe(1);
});

test.each([
  ['a truncated root', 'root', '{"schemaVersion":1,"chu'],
  ['a root without partitions', 'root', '{"schemaVersion":1,"chunkCounts":{}}'],
  ['a missing root', 'root', undefined],
  ['a truncated month', 'careEvents/2026-12/0', '{"boxIds":["up'],
  ['a month without its columns', 'careEvents/2026-12/0', '{"ids":["a"]}'],
  ['a missing month', 'careEvents/2026-12/0', undefined],
  ['an object in place of the boxes', 'boxes/0', '{}'],
  ['null settings', 'settings/0', '[null]'],
])('%s leaves the stored bytes untouched', async (_, key, value) => {
  const services = await createServicesWithEntries(entries => {
    entries[key] = value;
  });
  const expectedEntries = services.keyValueStore.getEntries();

  const store = await launchStore(services);
  await attemptChange(store);

  expect(selectStorageStatus(store.getState())).toBe('unreadable');
  expect(services.keyValueStore.getEntries()).toEqual(expectedEntries);
});

test('a newer schemaVersion leaves the stored bytes untouched', async () => {
  const services = await createServicesWithEntries(entries => {
    entries.root = '{"schemaVersion":2}';
  });
  const expectedEntries = services.keyValueStore.getEntries();

  const store = await launchStore(services);
  await attemptChange(store);

  expect(selectStorageStatus(store.getState())).toBe('newerVersion');
  expect(services.keyValueStore.getEntries()).toEqual(expectedEntries);
});

test('a launch after a failed read loads the household', async () => {
  const services = await createTestServices({household});
  jest
    .spyOn(services.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('Disk I/O error'));
  const store = await launchStore(services);

  await store.dispatch(launchApp());

  expect(countEvents(store)).toBe(1);
});

test('concurrent loads share one read', async () => {
  const services = await createTestServices({household});
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  const store = createAppStore(services);

  await Promise.all([store.dispatch(loadState()), store.dispatch(loadState())]);

  expect(getItem).toHaveBeenCalledTimes(1);
});

test('the engine rejects a write before a successful read', async () => {
  const engine = createStorageEngine(await createTestServices());

  await expect(engine.writeState(INITIAL_PERSISTED_STATE)).rejects.toThrow(
    'before a successful readState',
  );
});

const scoopWithFailedWrite = async () => {
  const {services, store} = await createTestStore({household});
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('Database or disk is full'));
  store.dispatch(scoopHousehold());
  await flushPromises();
  return {services, store};
};

test('a failed write is reported and its change stays in memory', async () => {
  const {store} = await scoopWithFailedWrite();

  expect(selectHasSaveFailed(store.getState())).toBe(true);
  expect(countEvents(store)).toBe(2);
});

test('saveState retries a failed write', async () => {
  const {services, store} = await scoopWithFailedWrite();

  const isSaved = await store.dispatch(saveState());

  expect(isSaved).toBe(true);
  expect(countEvents(await launchStore(services))).toBe(2);
});

test('the next change also stores the change whose write failed', async () => {
  const {services, store} = await scoopWithFailedWrite();

  store.dispatch(householdActions.settingsUpdated({weightUnit: 'lb'}));
  await flushPromises();

  expect(countEvents(await launchStore(services))).toBe(2);
});
