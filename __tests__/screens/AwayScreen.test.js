import {screen} from '@testing-library/react-native';
import {createHousehold, createJanuaryScoops} from '../support/factories';
import {
  getButton,
  getHeading,
  openTab,
  pickValue,
  pressButton,
  renderApp,
} from '../support/renderApp';

const CURRENT_PERIOD = {startDate: '2027-01-07', endDate: '2027-01-13'};

const openAway = async overrides => {
  const app = await renderApp({household: createHousehold(overrides)});
  await openTab('Settings');
  await pressButton(/^Away/);
  return app;
};

const saveAwayDays = async (firstDate, lastDate) => {
  await pressButton('Add away days');
  await pickValue(/^First day/, firstDate);
  await pickValue(/^Last day/, lastDate);
  await pressButton('Save');
};

test('a streak of 12, three past away days and one scoop give 13', async () => {
  const days = Array.from({length: 12}, (_, index) => index + 1);
  const household = createHousehold({events: createJanuaryScoops(days)});
  await renderApp({household, now: '2027-01-16T18:00'});
  await openTab('Settings');
  await pressButton(/^Away/);

  await saveAwayDays('2027-01-13', '2027-01-15');
  await pressButton('Scooped');

  expect(getButton('13 days fresh')).toBeOnTheScreen();
});

test('Home names the last away day', async () => {
  await renderApp({
    household: createHousehold({pausePeriods: [CURRENT_PERIOD]}),
  });

  expect(screen.getByText(/^Away until 12 January/)).toBeOnTheScreen();
});

test('ending early keeps the days before today', async () => {
  const {getHousehold} = await openAway({pausePeriods: [CURRENT_PERIOD]});

  await pressButton('I’m back');

  expect(getHousehold().pausePeriods).toEqual([
    {startDate: '2027-01-07', endDate: '2027-01-09'},
  ]);
});

test('overlapping away days become one period', async () => {
  await openAway({pausePeriods: [CURRENT_PERIOD]});

  await saveAwayDays('2027-01-11', '2027-01-20');

  expect(getButton('7 January to 20 January, 14 days')).toBeOnTheScreen();
});

test('editing a period replaces it', async () => {
  await openAway({pausePeriods: [CURRENT_PERIOD]});
  await pressButton(/^7 January/);

  await pickValue(/^First day/, '2027-01-12');
  await pressButton('Save');

  expect(getButton(/January/)).toHaveAccessibleName('12 January, 1 day');
});

test('deleting the only period shows the empty state', async () => {
  await openAway({pausePeriods: [CURRENT_PERIOD]});
  await pressButton(/^7 January/);

  await pressButton('Delete');

  expect(getHeading('Going somewhere?')).toBeOnTheScreen();
});

test('a last day before the first gets a message', async () => {
  await openAway();

  await saveAwayDays('2027-01-20', '2027-01-19');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The last day can’t be before the first.',
  );
});

test('a first day after the last day moves the last day to it', async () => {
  await openAway();
  await pressButton('Add away days');

  await pickValue(/^First day/, '2027-06-10');

  expect(getButton('Last day, 10 Jun')).toBeOnTheScreen();
});
