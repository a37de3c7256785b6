import {screen} from '@testing-library/react-native';
import {
  createHousehold,
  createJanuaryScoops,
  createTwoBoxes,
} from '../support/factories';
import {
  chooseOption,
  getButton,
  getHouseholdRing,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const openSheet = async overrides => {
  const app = await renderApp({household: createHousehold(overrides)});
  await pressButton('Scooped earlier');
  return app;
};

test('adding a forgotten yesterday at 23:00 turns a streak of 5 into 6', async () => {
  await openSheet({events: createJanuaryScoops([3, 4, 5, 6, 7])});
  await pickValue(/^Date/, '2027-01-08');
  await pickValue(/^Time/, '23:00');

  await pressButton('Save');

  expect(getButton('6 days fresh')).toBeOnTheScreen();
  expect(getHouseholdRing()).toHaveAccessibleName(/, 21%$/);
});

test('Last night logs every box at 21:00 yesterday', async () => {
  const {getHousehold} = await openSheet({boxes: createTwoBoxes()});

  await chooseOption('Last night');
  await pressButton('Save');

  expect(getHousehold().boxes.map(box => box.lastScoopAt)).toEqual([
    '2027-01-08T21:00:00.000Z',
    '2027-01-08T21:00:00.000Z',
  ]);
});

test('a full change is logged only for the selected box', async () => {
  const {getHousehold} = await openSheet({boxes: createTwoBoxes()});
  await chooseOption('Full change');
  await pressControl('checkbox', 'Upstairs');

  await pressButton('Save');

  expect(getHousehold().careEventsByMonth['2027-01']).toMatchObject([
    {type: 'full_change', boxId: 'laundry'},
  ]);
});

test('saving with no box selected gets a message', async () => {
  await openSheet();
  await pressControl('checkbox', 'Upstairs');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose at least one box.',
  );
});

test('a scoop for last Tuesday leaves lastScoopAt unchanged', async () => {
  const {getHousehold} = await openSheet({events: createJanuaryScoops([9])});
  await pickValue(/^Date/, '2027-01-05');

  await pressButton('Save');

  expect(screen.getByText('Scoop added for 5 January.')).toBeOnTheScreen();
  expect(getHousehold().boxes[0].lastScoopAt).toBe('2027-01-09T08:00:00.000Z');
});
