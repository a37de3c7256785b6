import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {listAllEvents} from '../../src/domain/careEventIndex';
import {householdActions} from '../../src/store/slices/householdSlice';
import {
  createHousehold,
  createJanuaryScoops,
  createTwoBoxes,
} from '../support/factories';
import {
  advanceTimers,
  getButton,
  getHeading,
  getHouseholdRing,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  returnToForeground,
  runAction,
} from '../support/renderApp';

const renderHome = overrides =>
  renderApp({household: createHousehold(overrides)});

const countEvents = household =>
  listAllEvents(household.careEventsByMonth).length;

const scoopTwiceWithinTenMinutes = async () => {
  const app = await renderHome();
  await pressButton('Scooped');
  app.services.clock.setTime('2027-01-09T18:09:59');
  await pressButton('Scooped');
  return app;
};

test('a second tap within 10 minutes asks before logging', async () => {
  const {getHousehold} = await scoopTwiceWithinTenMinutes();

  expect(getHeading('Log another scoop?')).toBeOnTheScreen();
  expect(countEvents(getHousehold())).toBe(1);
});

test.each([
  ['Log another', 2],
  ['Not now', 1],
])('answering "%s" leaves %i events', async (label, expectedCount) => {
  const {getHousehold} = await scoopTwiceWithinTenMinutes();

  await pressButton(label);

  expect(countEvents(getHousehold())).toBe(expectedCount);
});

test('a scoop is announced to screen readers', async () => {
  await renderHome({boxes: createTwoBoxes()});

  await pressButton('Scooped');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Two fresh boxes. Lovely.',
  );
});

test('the toast disappears after its timeout', async () => {
  await renderHome();
  await pressButton('Scooped');

  await advanceTimers(7000);

  expect(screen.queryByText('A fresh box. Lovely.')).toBeNull();
});

test('Scooped from another tab shows the ring, even with a box open on Home', async () => {
  await renderHome();
  await pressButton(/^Needs you most/);
  await openTab('Settings');

  await pressButton('Scooped');

  expect(getHouseholdRing()).toHaveAccessibleName(/100%$/);
});

test('Undo restores the ring, the streak and the best streak', async () => {
  await renderHome({events: createJanuaryScoops([7, 8])});
  await pressButton('Scooped');

  await pressButton('Undo');

  expect(getHouseholdRing()).toHaveAccessibleName(/, 0%$/);
  expect(getButton('2 days fresh')).toBeOnTheScreen();
  expect(screen.getByText('Best 2')).toBeOnTheScreen();
});

test('a scoop after Undo plays the reward without asking', async () => {
  await renderHome();
  await pressButton('Scooped');
  await pressButton('Undo');

  await pressButton('Scooped');

  expect(screen.getByTestId('reward-animation')).toBeOnTheScreen();
});

test('a later change removes Undo from the toast', async () => {
  const {store} = await renderHome();
  await pressButton('Scooped');

  await runAction(() =>
    store.dispatch(householdActions.settingsUpdated({weightUnit: 'lb'})),
  );

  expect(queryButton('Undo')).toBeNull();
});

test.each([
  ['the minute tick', () => advanceTimers(60000)],
  ['a return to the foreground', returnToForeground],
])('%s after midnight updates the streak', async (_, triggerUpdate) => {
  const {services} = await renderHome({events: createJanuaryScoops([7, 8])});
  services.clock.setTime('2027-01-10T00:00');

  await triggerUpdate();

  expect(getButton('0 days fresh')).toBeOnTheScreen();
});

test('with no active box, Home offers Add a box and disables Scooped', async () => {
  await renderHome({boxes: []});

  expect(getButton('Add a box')).toBeOnTheScreen();
  expect(getButton('Scooped')).toBeDisabled();
});

test('the streak chip opens the calendar', async () => {
  await renderHome();

  await pressButton('0 days fresh');

  expect(getHeading('January 2027')).toBeOnTheScreen();
});

test('tapping the selected tab returns to its first screen', async () => {
  await renderHome();
  await pressButton(/^Needs you most/);

  await openTab('Home');

  expect(getHouseholdRing()).toBeOnTheScreen();
});
