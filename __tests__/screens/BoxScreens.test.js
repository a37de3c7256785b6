import {screen} from '@testing-library/react-native';
import {
  createBox,
  createCat,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createTwoBoxes,
} from '../support/factories';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressHardwareBack,
  renderApp,
} from '../support/renderApp';

const openBox = async overrides => {
  const app = await renderApp({household: createHousehold(overrides)});
  await pressButton(/^Upstairs: .*scooped/i);
  return app;
};

const editBox = async overrides => {
  const app = await openBox(overrides);
  await pressButton('Edit');
  return app;
};

test('Scoop this box leaves the other boxes unscooped', async () => {
  const {getHousehold} = await openBox({boxes: createTwoBoxes()});

  await pressButton('Scoop this box');

  expect(getHousehold().boxes.map(box => box.lastScoopAt)).toEqual([
    '2027-01-09T18:00:00.000Z',
    null,
  ]);
});

test('a full change also counts as a scoop', async () => {
  await openBox();

  await pressButton('Full change done');

  expect(screen.getByText('Last scoop today, 18:00')).toBeOnTheScreen();
});

test('a second full change within 10 minutes asks first', async () => {
  await openBox();
  await pressButton('Full change done');

  await pressButton('Full change done');

  expect(getHeading('Log another full change?')).toBeOnTheScreen();
});

test('Undo after a full change restores the banner', async () => {
  await openBox({boxes: [createBox({fullChangeIntervalDays: 3})]});
  await pressButton('Done');

  await pressButton('Undo');

  expect(screen.getByText('Full-change day')).toBeOnTheScreen();
});

test('an archived box keeps its history', async () => {
  await openBox({events: createJanuaryScoops([8])});

  await pressButton('Archive');
  await openTab('History');

  expect(getButton('Upstairs, Scooped, 08:00')).toBeOnTheScreen();
});

test('Undo after Archive returns the box to Home', async () => {
  await openBox();
  await pressButton('Archive');

  await pressButton('Undo');

  expect(getButton(/^Needs you most, Upstairs/)).toBeOnTheScreen();
});

test('an archived box can be brought back from the empty Home', async () => {
  await renderApp({
    household: createHousehold({boxes: [createBox({archived: true})]}),
  });
  await pressButton(/^Archived boxes/);

  await pressButton('Bring back Upstairs');
  await pressButton('Back');

  expect(getButton(/^Needs you most, Upstairs/)).toBeOnTheScreen();
});

test('confirming Delete removes the box with its events and links', async () => {
  const {getHousehold} = await openBox({
    cats: [createCat()],
    boxCats: [createLink()],
    events: createJanuaryScoops([8]),
  });
  await pressButton('Delete');

  await pressButton('Delete');

  const {boxes, boxCats, careEventsByMonth} = getHousehold();
  expect([boxes, boxCats, careEventsByMonth]).toEqual([[], [], {}]);
  expect(getHeading('No boxes just now')).toBeOnTheScreen();
});

test('the delete dialog can archive the box instead', async () => {
  const {getHousehold} = await openBox();
  await pressButton('Delete');

  await pressButton('Archive instead');

  expect(getHousehold().boxes).toMatchObject([{archived: true}]);
});

test('Save shows the edited schedule on Box detail', async () => {
  await editBox();
  await fillField('Scoop every (hours)', '36');
  await pressButton('Fewer days');

  await pressButton('Save');

  expect(screen.getByText('36 hours')).toBeOnTheScreen();
  expect(screen.getByText('13 days')).toBeOnTheScreen();
});

test('an interval out of range gets a message and keeps the typed text', async () => {
  await editBox();
  await fillField('Scoop every (hours)', '73');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a whole number from 12 to 72 hours.',
  );
  expect(screen.getByDisplayValue('73')).toBeOnTheScreen();
});

test('a cat linked in Box edit appears on Box detail', async () => {
  await editBox({cats: [createCat()]});
  await pressControl('checkbox', 'Miso');

  await pressButton('Save');

  expect(getButton('Miso')).toBeOnTheScreen();
});

test('two quick taps on Save add one box', async () => {
  const {getHousehold} = await renderApp({
    household: createHousehold({boxes: []}),
  });
  await pressButton('Add a box');
  await fillField('Name', 'Porch');

  await pressButtonTwice('Save');

  expect(getHousehold().boxes).toMatchObject([{name: 'Porch'}]);
});

test('Back with unsaved edits asks, and Keep editing keeps them', async () => {
  await editBox();
  await fillField('Name', 'Attic');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Attic')).toBeOnTheScreen();
});

test('Discard returns to the unchanged box', async () => {
  await editBox();
  await fillField('Name', 'Attic');
  await pressHardwareBack();

  await pressButton('Discard');

  expect(getHeading('Upstairs')).toBeOnTheScreen();
});
