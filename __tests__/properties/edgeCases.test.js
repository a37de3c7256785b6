// Sequences that the generated steps reach too rarely, or cannot express.
import {listAllEvents} from '../../src/domain/careEventIndex';
import {selectHousehold, selectStreak} from '../../src/store/selectors';
import {archiveBox, unarchiveBox} from '../../src/store/thunks/boxThunks';
import {
  deleteCareEvent,
  moveCareEvent,
  scoopHousehold,
} from '../../src/store/thunks/careThunks';
import {undoLastChange} from '../../src/store/thunks/undoThunks';
import {
  createEvent,
  createHousehold,
  createTwoBoxes,
} from '../support/factories';
import {createTestStore} from '../support/testStore';

const listEvents = store =>
  listAllEvents(selectHousehold(store.getState()).careEventsByMonth);

// Resolves to the copy that an edit sheet holds when Undo is pressed behind it.
const createStaleEvent = async (events, thunk) => {
  const {store} = await createTestStore({household: createHousehold({events})});
  store.dispatch(thunk);
  const [staleEvent] = listEvents(store);
  store.dispatch(undoLastChange());
  return {store, staleEvent};
};

const scoop = createEvent('2027-01-02T08:00');
const moveToDecember = moveCareEvent(scoop, Date.parse('2026-12-30T08:00Z'));

test('moveCareEvent does not duplicate an event whose move was undone', async () => {
  const {store, staleEvent} = await createStaleEvent([scoop], moveToDecember);

  store.dispatch(moveCareEvent(staleEvent, Date.parse('2027-01-05T08:00Z')));

  expect(listEvents(store)).toMatchObject([{localDate: '2027-01-05'}]);
});

test('deleteCareEvent deletes an event whose move was undone', async () => {
  const {store, staleEvent} = await createStaleEvent([scoop], moveToDecember);

  store.dispatch(deleteCareEvent(staleEvent));

  expect(listEvents(store)).toEqual([]);
});

test('moveCareEvent does not restore a scoop that was undone', async () => {
  const {store, staleEvent} = await createStaleEvent([], scoopHousehold());

  store.dispatch(moveCareEvent(staleEvent, Date.parse('2027-01-05T08:00Z')));

  expect(listEvents(store)).toEqual([]);
});

test('a box archived after the clock moved back does not count that day', async () => {
  const {services, store} = await createTestStore({
    household: createHousehold({boxes: createTwoBoxes()}),
  });
  store.dispatch(archiveBox('laundry'));
  services.clock.setTime('2027-01-10T18:00Z');
  store.dispatch(unarchiveBox('laundry'));
  services.clock.setTime('2027-01-08T18:00Z');

  store.dispatch(archiveBox('laundry'));
  store.dispatch(scoopHousehold());

  expect(selectStreak(store.getState()).current).toBe(1);
});
