import {screen, within} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {
  createBox,
  createEvent,
  createHousehold,
  createJanuaryScoops,
  createTwoBoxes,
} from '../support/factories';
import {
  advanceTimers,
  createAppServices,
  getButton,
  getHouseholdRing,
  mountApp,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

const getArcColour = ring =>
  within(ring).getByTestId('ring-arc').props.stroke.payload;

const scoopTwoBoxes = async () => {
  const app = await renderApp({
    household: createHousehold({boxes: createTwoBoxes()}),
  });
  await pressButton('Scooped');
  return app;
};

test('Start on a fresh install shows Box 1, an empty ring and a 0-day streak', async () => {
  await renderApp();

  await pressButton('Start');

  expect(getButton('Needs you most, Box 1, Not scooped yet')).toBeOnTheScreen();
  expect(getHouseholdRing()).toHaveAccessibleName(/, 0%$/);
  expect(getButton('0 days fresh')).toBeOnTheScreen();
});

test.each(['Upstairs', 'Laundry'])(
  'Scooped fills the ring of %s in gold',
  async name => {
    await scoopTwoBoxes();

    const card = getButton(`${name}: Fresh, 100%, Scooped just now`);
    expect(getArcColour(card)).toBe(processColor('#E8B84A'));
  },
);

test('Scooped adds one History event per box, at the same time', async () => {
  await scoopTwoBoxes();

  await openTab('History');

  expect(getButton('Upstairs, Scooped, 18:00')).toBeOnTheScreen();
  expect(getButton('Laundry, Scooped, 18:00')).toBeOnTheScreen();
});

test('the first scoop of a day plays the reward', async () => {
  await scoopTwoBoxes();

  expect(screen.getByTestId('reward-animation')).toBeOnTheScreen();
});

test('a second scoop after 10 minutes is logged without the reward', async () => {
  const {services, getHousehold} = await scoopTwoBoxes();
  services.clock.setTime('2027-01-09T18:10');
  await advanceTimers(10000);

  await pressButton('Scooped');

  expect(getHousehold().careEventsByMonth['2027-01']).toHaveLength(4);
  expect(screen.queryByTestId('reward-animation')).toBeNull();
});

test('a 24-hour box scooped 18 hours ago needs you most, at 25% in amber', async () => {
  const events = [
    createEvent('2027-01-09T00:00', {boxId: 'laundry'}),
    createEvent('2027-01-09T12:00'),
  ];

  await renderApp({
    household: createHousehold({boxes: createTwoBoxes(), events}),
  });

  const card = getButton('Needs you most, Laundry, Scooped 18 hours ago');
  const ring = within(card).getByLabelText('Laundry: Ready for a scoop, 25%');
  expect(getArcColour(ring)).toBe(processColor('#DD9640'));
});

const openBoxChangedSevenDaysAgo = async () => {
  const household = createHousehold({
    boxes: [createBox({fullChangeIntervalDays: 7})],
    events: [createEvent('2027-01-02T18:00', {type: 'full_change'})],
  });
  await renderApp({household});
  await pressButton(/^Needs you most, .*, Full change$/);
};

test('a 7-day box changed 7 days ago shows the full-change banner', async () => {
  await openBoxChangedSevenDaysAgo();

  expect(screen.getByText('Full-change day')).toBeOnTheScreen();
});

test('Done hides the banner and sets the next date 7 days ahead', async () => {
  await openBoxChangedSevenDaysAgo();

  await pressButton('Done');

  expect(screen.queryByText('Full-change day')).toBeNull();
  expect(screen.getByText('16 January')).toBeOnTheScreen();
});

test('a box missed yesterday resets a 3-day streak and keeps the best', async () => {
  const events = [
    ...createJanuaryScoops([5, 6, 7, 8]),
    ...createJanuaryScoops([5, 6, 7], {boxId: 'laundry'}),
  ];

  await renderApp({
    household: createHousehold({boxes: createTwoBoxes(), events}),
  });

  expect(getButton('0 days fresh')).toBeOnTheScreen();
  expect(screen.getByText('Best 3')).toBeOnTheScreen();
});

test('with notifications denied, Home shows the card and scooping works', async () => {
  const services = await createAppServices({household: createHousehold()});
  services.notifier.setPermission('denied');
  await mountApp(services);

  await pressButton('Scooped');

  expect(
    getButton('Reminders are off — turn on in Settings'),
  ).toBeOnTheScreen();
  expect(getHouseholdRing()).toHaveAccessibleName(/100%$/);
});
