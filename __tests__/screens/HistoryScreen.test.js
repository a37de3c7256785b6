import {screen} from '@testing-library/react-native';
import {createFakeDeviceLocale} from '../../dev/fakeDeviceLocale';
import {generateHousehold} from '../../dev/generateHousehold';
import * as history from '../../src/domain/history';
import {
  DEFAULT_NOW,
  createCat,
  createEvent,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createNote,
  createTwoBoxes,
} from '../support/factories';
import {
  advanceTimers,
  chooseOption,
  getButton,
  getHeading,
  openTab,
  pickValue,
  pressButton,
  renderApp,
} from '../support/renderApp';

const MIXED_RECORDS = {
  boxes: createTwoBoxes(),
  cats: [createCat()],
  boxCats: [createLink()],
  healthNotes: [createNote()],
  events: [
    createEvent('2027-01-08T08:00'),
    createEvent('2027-01-09T09:00', {type: 'full_change'}),
    createEvent('2027-01-09T10:00', {boxId: 'laundry'}),
  ],
};

const openHistory = async (overrides, options) => {
  const app = await renderApp({
    household: createHousehold(overrides),
    ...options,
  });
  await openTab('History');
  return app;
};

const setFilter = async (chipLabel, optionLabel) => {
  await pressButton(chipLabel);
  await chooseOption(optionLabel);
};

const listRowLabels = () =>
  screen
    .getAllByRole('button', {name: /^(Upstairs|Laundry|Hallway|Miso), /})
    .map(row => row.props.accessibilityLabel);

test('History without records shows its empty state', async () => {
  await openHistory();

  expect(getHeading('Your care history will appear here.')).toBeOnTheScreen();
});

test('History lists entries newest first', async () => {
  await openHistory(MIXED_RECORDS);

  expect(listRowLabels()).toEqual([
    'Laundry, Scooped, 10:00',
    'Upstairs, Full change, 09:00',
    'Upstairs, Scooped, 08:00',
    'Miso, Finished every bite',
  ]);
});

test('the cat and type filters combine', async () => {
  await openHistory(MIXED_RECORDS);

  await setFilter('All cats', 'Miso');
  await setFilter('All types', 'Scoops');

  expect(listRowLabels()).toEqual(['Upstairs, Scooped, 08:00']);
});

test('Clear filters leaves the no-match state', async () => {
  await openHistory(MIXED_RECORDS);
  await setFilter('All types', 'Vet visits');

  await pressButton('Clear filters');

  expect(listRowLabels()).toHaveLength(4);
});

test('Box detail opens History filtered to its box', async () => {
  await renderApp({household: createHousehold(MIXED_RECORDS)});
  await pressButton(/^Laundry:/);

  await pressButton('Care history');

  expect(listRowLabels()).toEqual(['Laundry, Scooped, 10:00']);
});

test('times follow a phone set to 12 hours', async () => {
  const deviceLocale = createFakeDeviceLocale({uses24HourClock: false});

  await openHistory(
    {events: [createEvent('2027-01-09T17:05')]},
    {deviceLocale},
  );

  expect(listRowLabels()).toEqual(['Upstairs, Scooped, 5:05 PM']);
});

test('editing a time moves one event and not its batch', async () => {
  await openHistory({boxes: createTwoBoxes()});
  await pressButton('Scooped');
  await openTab('History');
  await pressButton(/^Upstairs, /);

  await pickValue(/^Time/, '07:15');
  await pressButton('Save');

  expect(listRowLabels()).toEqual([
    'Laundry, Scooped, 18:00',
    'Upstairs, Scooped, 07:15',
  ]);
});

test('moving an event into the future gets a message', async () => {
  await openHistory({events: createJanuaryScoops([9])});
  await pressButton(/^Upstairs, /);

  await pickValue(/^Time/, '18:01');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time hasn’t come yet.',
  );
});

test('saving an unedited event in another time zone keeps its localDate', async () => {
  const event = createEvent('2027-01-09T02:00');
  setTimeZone('America/Los_Angeles');
  const {getHousehold} = await openHistory({events: [event]});
  await pressButton(/^Upstairs, /);

  await pressButton('Save');

  expect(getHousehold().careEventsByMonth).toEqual({'2027-01': [event]});
});

test('with 50,000 events, History mounts only the first rows', async () => {
  const household = generateHousehold({
    now: Date.parse(DEFAULT_NOW),
    boxCount: 3,
    dayCount: 8100,
  });

  await openHistory({}, {household});

  expect(listRowLabels().length).toBeLessThan(30);
});

test('the minute tick does not list the history again', async () => {
  const listHistoryDays = jest.spyOn(history, 'listHistoryDays');
  const {services} = await openHistory(MIXED_RECORDS);

  services.clock.advanceBy(60000);
  await advanceTimers(60000);

  expect(listHistoryDays).toHaveBeenCalledTimes(1);
});

test('the calendar marks fresh and away days and leaves others plain', async () => {
  await openHistory({
    events: createJanuaryScoops([4]),
    pausePeriods: [{startDate: '2027-01-05', endDate: '2027-01-06'}],
  });

  await pressButton('Calendar');

  expect(getButton('Monday 4 January, Fresh day')).toBeOnTheScreen();
  expect(getButton('Tuesday 5 January, Away')).toBeOnTheScreen();
  expect(getButton('Wednesday 6 January')).toBeOnTheScreen();
});

test('tapping a day of an earlier month shows only its events', async () => {
  await openHistory({
    events: [createEvent('2026-12-24T20:00'), ...createJanuaryScoops([9])],
  });
  await pressButton('Calendar');
  await pressButton('Previous month');

  await pressButton(/24 December/);

  expect(listRowLabels()).toEqual(['Upstairs, Scooped, 20:00']);
});
