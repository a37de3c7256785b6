import {createFakeServices} from '../../dev/createFakeServices';
import {createFakeClock} from '../../dev/fakeClock';
import {createAppStore} from '../../src/store/createAppStore';
import {createStorageEngine} from '../../src/store/persistence/createStorageEngine';
import {INITIAL_PERSISTED_STATE} from '../../src/store/rootReducer';
import {launchApp} from '../../src/store/thunks/lifecycleThunks';
import {DEFAULT_NOW} from './factories';

const {setImmediate} = jest.requireActual('node:timers/promises');

// The fakes use no timers, so one macrotask lets every listener finish.
export const flushPromises = () => setImmediate();

// Fake services whose storage holds household, or nothing when it is omitted.
export const createTestServices = async ({
  now = DEFAULT_NOW,
  household,
  ...overrides
} = {}) => {
  const startTime = new Date(now).getTime();
  const clock = createFakeClock(() => startTime);
  const services = createFakeServices({clock, ...overrides});
  if (household) {
    await createStorageEngine(services).overwriteState({
      ...INITIAL_PERSISTED_STATE,
      household,
    });
  }
  return services;
};

// Calling this again with the same services simulates a restart.
export const launchStore = async services => {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  await flushPromises();
  return store;
};

export const createTestStore = async options => {
  const services = await createTestServices(options);
  return {services, store: await launchStore(services)};
};
