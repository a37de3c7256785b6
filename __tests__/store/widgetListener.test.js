import {selectActiveBoxes} from '../../src/store/selectors';
import {archiveBox} from '../../src/store/thunks/boxThunks';
import {
  deleteCareEvent,
  scoopHousehold,
} from '../../src/store/thunks/careThunks';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {syncClock} from '../../src/store/thunks/lifecycleThunks';
import {MINUTE_MS} from '../../src/utils/localDate';
import {createEvent, createHousehold} from '../support/factories';
import {
  createTestServices,
  createTestStore,
  flushPromises,
  launchStore,
} from '../support/testStore';

const launchHousehold = async overrides => {
  const {services, store} = await createTestStore({
    household: createHousehold(overrides),
  });
  const dispatchAndFlush = async action => {
    await store.dispatch(action);
    await flushPromises();
  };
  return {...services, store, dispatchAndFlush};
};

test('launch writes the snapshot', async () => {
  const {widgetBridge} = await launchHousehold();

  expect(widgetBridge.getDisplayedSnapshot()).toMatchObject({
    focusBoxName: 'Upstairs',
    householdFill: 0,
  });
});

test('a scoop reloads the widgets with a full gold ring', async () => {
  const {widgetBridge, dispatchAndFlush} = await launchHousehold();

  await dispatchAndFlush(scoopHousehold());

  expect(widgetBridge.getDisplayedSnapshot()).toMatchObject({
    householdFill: 1,
    colourHex: '#E8B84A',
    boxes: [{lastScoopAt: Date.UTC(2027, 0, 9, 18)}],
  });
});

test('deleting the only scoop clears lastScoopAt in the snapshot', async () => {
  const event = createEvent('2027-01-09T08:00');
  const {widgetBridge, dispatchAndFlush} = await launchHousehold({
    events: [event],
  });

  await dispatchAndFlush(deleteCareEvent(event));

  expect(widgetBridge.getDisplayedSnapshot().boxes[0].lastScoopAt).toBeNull();
});

test('archiving the only box writes a snapshot without boxes', async () => {
  const {widgetBridge, dispatchAndFlush} = await launchHousehold();

  await dispatchAndFlush(archiveBox('upstairs'));

  expect(widgetBridge.getDisplayedSnapshot().boxes).toEqual([]);
});

test('erasing all data deletes the snapshot', async () => {
  const {widgetBridge, dispatchAndFlush} = await launchHousehold();

  await dispatchAndFlush(eraseAllData());

  expect(widgetBridge.getDisplayedSnapshot()).toBeNull();
});

test('a clock tick within the day writes no snapshot', async () => {
  const {clock, widgetBridge, dispatchAndFlush} = await launchHousehold();
  const writeSnapshot = jest.spyOn(widgetBridge, 'writeSnapshot');

  clock.advanceBy(MINUTE_MS);
  await dispatchAndFlush(syncClock());

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('a launch with unreadable storage keeps the last snapshot', async () => {
  const services = await createTestServices({household: createHousehold()});
  await launchStore(services);
  const writeSnapshot = jest.spyOn(services.widgetBridge, 'writeSnapshot');
  jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockRejectedValue(new Error('Read failed'));

  await launchStore(services);

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('a write starts only after the previous write has settled', async () => {
  const {widgetBridge, dispatchAndFlush} = await launchHousehold();
  let resolveFirstWrite;
  const writeSnapshot = jest
    .spyOn(widgetBridge, 'writeSnapshot')
    .mockReturnValueOnce(
      new Promise(resolve => {
        resolveFirstWrite = resolve;
      }),
    );

  await dispatchAndFlush(scoopHousehold());
  await dispatchAndFlush(archiveBox('upstairs'));
  expect(writeSnapshot).toHaveBeenCalledTimes(1);

  resolveFirstWrite();
  await flushPromises();
  expect(writeSnapshot).toHaveBeenCalledTimes(2);
});

describe.each(['writeSnapshot', 'reloadWidgets'])('when %s rejects', method => {
  const error = new Error('Native failure');

  const scoopWithFailure = async () => {
    const context = await launchHousehold();
    jest.spyOn(context.widgetBridge, method).mockRejectedValueOnce(error);
    await context.dispatchAndFlush(scoopHousehold());
    return context;
  };

  test('the scoop is recorded', async () => {
    const {store} = await scoopWithFailure();

    expect(selectActiveBoxes(store.getState())).toMatchObject([
      {lastScoopAt: '2027-01-09T18:00:00.000Z'},
    ]);
  });

  test('the error is logged', async () => {
    const {logger} = await scoopWithFailure();

    expect(logger.getEntries()).toEqual([
      {message: 'Failed to update the widget snapshot', error},
    ]);
  });

  test('the next change updates the widgets', async () => {
    const {widgetBridge, dispatchAndFlush} = await scoopWithFailure();

    await dispatchAndFlush(archiveBox('upstairs'));

    expect(widgetBridge.getDisplayedSnapshot().boxes).toEqual([]);
  });
});
