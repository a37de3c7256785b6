import {householdActions} from '../../src/store/slices/householdSlice';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {createHousehold} from '../support/factories';
import {createTestStore, launchStore} from '../support/testStore';

const createSharingStore = () =>
  createTestStore({
    household: createHousehold({settings: {analyticsOptIn: true}}),
  });

test('nothing is queued by default', async () => {
  const {store} = await createTestStore({household: createHousehold()});

  store.dispatch(scoopHousehold());

  expect(store.getState().usageEvents).toEqual([]);
});

test('with sharing on, an event holds only a name and a time', async () => {
  const {store} = await createSharingStore();

  store.dispatch(scoopHousehold());

  expect(store.getState().usageEvents.at(-1)).toEqual({
    name: 'household/householdScooped',
    at: '2027-01-09T18:00:00.000Z',
  });
});

test.each([
  ['2027-01-16T18:00', 2],
  ['2027-01-16T18:01', 1],
])(
  'a second launch at %s leaves %i events within the 7-day limit',
  async (time, expectedCount) => {
    const {services} = await createSharingStore();
    services.clock.setTime(time);

    const store = await launchStore(services);

    expect(store.getState().usageEvents).toHaveLength(expectedCount);
  },
);

test('turning sharing off empties the queue', async () => {
  const {store} = await createSharingStore();

  store.dispatch(householdActions.settingsUpdated({analyticsOptIn: false}));

  expect(store.getState().usageEvents).toEqual([]);
});
