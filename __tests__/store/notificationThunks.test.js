import {listAllEvents} from '../../src/domain/careEventIndex';
import {createStorageEngine} from '../../src/store/persistence/createStorageEngine';
import {selectNavigationRequest} from '../../src/store/selectors';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {
  createCat,
  createHousehold,
  createTwoBoxes,
  createVisit,
} from '../support/factories';
import {
  createSubscribedStore,
  dispatchAndFlush,
  mapIdsToTimes,
  recordSchedulingCalls,
  startHeadlessStore,
} from '../support/notificationStore';
import {flushPromises} from '../support/testStore';

const PROMPT_ID = 'full-change:upstairs';
const household = createHousehold({
  boxes: createTwoBoxes(),
  cats: [createCat()],
  vetVisits: [createVisit({followUpDate: '2027-01-12'})],
});

// Delivers what is due at localTime, then starts a process with no screens.
const startAfterDelivery = async localTime => {
  const {services} = await createSubscribedStore({household});
  services.clock.setTime(localTime);
  await services.notifier.deliverDue();
  return {...services, store: await startHeadlessStore(services)};
};

const readStoredEvents = async services => {
  const state = await createStorageEngine(services).readState();
  return listAllEvents(state.household.careEventsByMonth);
};

// A handler that does not wait for the method then returns before it has run.
const deferMethod = (service, name) => {
  const method = service[name];
  service[name] = async (...args) => {
    await flushPromises();
    return method(...args);
  };
};

test.each([
  ['reminder', {}],
  [PROMPT_ID, {boxId: 'upstairs'}],
  ['follow-up:miso:2027-01-12', {catId: 'miso'}],
])('a press on %s requests %j', async (id, expectedRequest) => {
  const {store, notifier} = await startAfterDelivery('2027-01-15T10:00');

  await notifier.pressNotification(id);

  expect(selectNavigationRequest(store.getState())).toEqual(expectedRequest);
});

test('the action of Monday, pressed on Wednesday, stores one batch on Wednesday', async () => {
  const app = await startAfterDelivery('2027-01-11T19:00');
  app.clock.setTime('2027-01-13T08:00');

  await app.notifier.pressAction('reminder');

  const events = await readStoredEvents(app);
  const expectedEvent = {
    type: 'scoop',
    at: '2027-01-13T08:00:00.000Z',
    localDate: '2027-01-13',
    batchId: expect.any(String),
  };
  expect(events).toMatchObject([expectedEvent, expectedEvent]);
  expect(events[1].batchId).toBe(events[0].batchId);
});

test('the action logs nothing within 10 minutes of a household scoop', async () => {
  const app = await createSubscribedStore({household, now: '2027-01-09T18:55'});
  await dispatchAndFlush(app.store, scoopHousehold());
  app.clock.setTime('2027-01-09T19:00');
  await app.notifier.deliverDue();

  await app.notifier.pressAction('reminder');

  expect(await readStoredEvents(app)).toHaveLength(2);
});

test('the action writes nothing when storage is unreadable', async () => {
  const {notifier, keyValueStore} =
    await startAfterDelivery('2027-01-09T19:00');
  const initialEntries = keyValueStore.getEntries();
  jest.spyOn(keyValueStore, 'getMany').mockRejectedValue(new Error('I/O'));

  await notifier.pressAction('reminder');
  await flushPromises();

  expect(keyValueStore.getEntries()).toEqual(initialEntries);
});

test('the action retries a failed write before it returns', async () => {
  const app = await startAfterDelivery('2027-01-09T19:00');
  jest
    .spyOn(app.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('I/O'));

  await app.notifier.pressAction('reminder');

  expect(await readStoredEvents(app)).toHaveLength(2);
});

test('Done returns after the full change is stored', async () => {
  const app = await startAfterDelivery('2027-01-15T10:00');
  deferMethod(app.keyValueStore, 'setMany');

  await app.notifier.pressAction(PROMPT_ID);

  expect(await readStoredEvents(app)).toMatchObject([
    {type: 'full_change', boxId: 'upstairs'},
  ]);
});

test('Done returns after the next prompt is scheduled', async () => {
  const {notifier} = await startAfterDelivery('2027-01-15T10:00');
  deferMethod(notifier, 'scheduleOnce');

  await notifier.pressAction(PROMPT_ID);

  expect(mapIdsToTimes(notifier.listPending())).toMatchObject({
    [PROMPT_ID]: '2027-01-29T10:00',
  });
});

test('Scooped returns after the widget is reloaded', async () => {
  const {notifier, widgetBridge} = await startAfterDelivery('2027-01-09T19:00');
  deferMethod(widgetBridge, 'reloadWidgets');

  await notifier.pressAction('reminder');

  expect(widgetBridge.getDisplayedSnapshot().householdFill).toBe(1);
});

test.each([
  [true, {toast: null, isRewardPlaying: false}],
  [
    false,
    {toast: {message: 'Two fresh boxes. Lovely.'}, isRewardPlaying: true},
  ],
])(
  'an action with isBackground %s leaves feedback %j',
  async (isBackground, expectedFeedback) => {
    const {store, notifier} = await startAfterDelivery('2027-01-09T19:00');

    await notifier.pressAction('reminder', {isBackground});

    expect(store.getState().feedback).toMatchObject(expectedFeedback);
  },
);

test('a headless delivery adds a single reminder and cancels nothing', async () => {
  const {store, services, notifier, clock} = await createSubscribedStore({
    household: createHousehold({settings: {quietWhenFresh: true}}),
  });
  await dispatchAndFlush(store, scoopHousehold());
  const calls = recordSchedulingCalls(notifier);
  clock.setTime('2027-01-10T19:00');

  await startHeadlessStore(services);
  await notifier.deliverDue();

  expect(calls).toEqual(['scheduleOnce']);
});

test('a failed subscription is logged', async () => {
  const {services, notifier, logger} = await createSubscribedStore();
  const error = new Error('Native failure');
  jest.spyOn(notifier, 'subscribe').mockRejectedValue(error);

  await startHeadlessStore(services);

  expect(logger.getEntries()).toMatchObject([{error}]);
});
