// storageVersion1.json maps each storage key to its parsed value. Phones hold
// data in this form, so the fixture must never change.
import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {createAppStore} from '../../src/store/createAppStore';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {loadState} from '../../src/store/thunks/lifecycleThunks';
import storedValues from '../fixtures/storageVersion1.json';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {
  createTestServices,
  flushPromises,
  launchStore,
} from '../support/testStore';

const loadFixture = async () => {
  const entries = Object.entries(storedValues).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const services = await createTestServices({
    keyValueStore: createFakeKeyValueStore(Object.fromEntries(entries)),
  });
  const store = createAppStore(services);
  await store.dispatch(loadState());
  return {services, store};
};

test('schemaVersion 1 opens with every household record', async () => {
  const {store} = await loadFixture();

  expect(selectDecodedHousehold(store.getState())).toEqual({
    boxes: [
      {
        id: 'upstairs',
        name: 'Upstairs',
        photoUri: 'photos/upstairs.jpg',
        scoopIntervalHours: 24,
        fullChangeIntervalDays: 14,
        lastScoopAt: '2027-01-08T19:20:00.000Z',
        lastFullChangeAt: null,
        archived: false,
        activePeriods: [{startDate: '2027-01-01', endDate: null}],
        createdAt: '2027-01-01T09:00:00.000Z',
      },
      {
        id: 'laundry',
        name: 'Laundry',
        photoUri: null,
        scoopIntervalHours: 36,
        fullChangeIntervalDays: 7,
        lastScoopAt: '2027-01-08T19:20:00.000Z',
        lastFullChangeAt: '2027-01-07T09:15:00.000Z',
        archived: true,
        activePeriods: [
          {startDate: '2026-07-01', endDate: '2026-08-01'},
          {startDate: '2027-01-01', endDate: '2027-01-09'},
        ],
        createdAt: '2026-07-01T09:00:00.000Z',
      },
    ],
    cats: [
      {
        id: 'zoe',
        name: 'Zoë 🐈',
        photoUri: 'photos/zoe.jpg',
        birthDate: '2020-02-29',
        notes: 'Shy with visitors.',
        createdAt: '2027-01-01T10:00:00.000Z',
        updatedAt: '2027-01-08T07:00:00.000Z',
      },
    ],
    boxCats: [
      {
        boxId: 'upstairs',
        catId: 'zoe',
        linkedAt: '2027-01-01T10:00:00.000Z',
        unlinkedAt: null,
      },
      {
        boxId: 'laundry',
        catId: 'zoe',
        linkedAt: '2027-01-01T10:00:00.000Z',
        unlinkedAt: '2027-01-08T07:00:00.000Z',
      },
    ],
    healthNotes: [
      {
        id: 'note-1',
        catId: 'zoe',
        date: '2027-01-08',
        text: 'Ate the pâté.\n"Asked" for more.',
        tag: 'appetite',
        weightKg: null,
      },
      {
        id: 'note-2',
        catId: 'zoe',
        date: '2027-01-06',
        text: '',
        tag: 'weight',
        weightKg: 4.399845989,
      },
    ],
    vetVisits: [
      {
        id: 'visit-1',
        catId: 'zoe',
        date: '2027-01-05',
        clinic: 'Elm Street Vets',
        reason: 'Booster',
        notes: 'Teeth look good.',
        followUpDate: '2027-02-02',
      },
    ],
    pausePeriods: [{startDate: '2027-01-02', endDate: '2027-01-05'}],
    careEventsByMonth: {
      '2026-07': [
        {
          id: 'event-1',
          type: 'scoop',
          boxId: 'laundry',
          at: '2026-07-14T23:30:00.000Z',
          localDate: '2026-07-15',
          batchId: null,
        },
      ],
      '2027-01': [
        {
          id: 'event-2',
          type: 'full_change',
          boxId: 'laundry',
          at: '2027-01-07T09:15:00.000Z',
          localDate: '2027-01-07',
          batchId: null,
        },
        {
          id: 'event-3',
          type: 'scoop',
          boxId: 'upstairs',
          at: '2027-01-08T19:20:00.000Z',
          localDate: '2027-01-08',
          batchId: 'batch-1',
        },
        {
          id: 'event-4',
          type: 'scoop',
          boxId: 'laundry',
          at: '2027-01-08T19:20:00.000Z',
          localDate: '2027-01-08',
          batchId: 'batch-1',
        },
      ],
    },
    settings: {
      reminderEnabled: false,
      reminderTime: '20:30',
      quietWhenFresh: true,
      fullChangeTime: '09:00',
      weightUnit: 'lb',
      analyticsOptIn: true,
      onboarded: true,
      lastRewardDate: '2027-01-08',
    },
    streakCache: {current: 1, best: 21, computedForDate: '2027-01-08'},
  });
});

test('schemaVersion 1 opens with its device values', async () => {
  const {store} = await loadFixture();

  expect(store.getState().device).toEqual({
    isReminderCardDismissed: true,
    isExactAlarmOfferDismissed: true,
    lastBackupDate: '2027-01-06',
  });
});

test('schemaVersion 1 opens with its usage queue', async () => {
  const {store} = await loadFixture();

  expect(store.getState().usageEvents).toEqual([
    {name: 'household/boxArchived', at: '2027-01-09T08:00:00.000Z'},
  ]);
});

test('a scoop added to schemaVersion 1 survives a restart', async () => {
  const {services, store} = await loadFixture();
  store.dispatch(scoopHousehold());
  await flushPromises();

  const household = selectDecodedHousehold(
    (await launchStore(services)).getState(),
  );

  expect(household.careEventsByMonth['2027-01']).toMatchObject([
    {id: 'event-2'},
    {id: 'event-3'},
    {id: 'event-4'},
    {boxId: 'upstairs', at: '2027-01-09T18:00:00.000Z'},
  ]);
});
