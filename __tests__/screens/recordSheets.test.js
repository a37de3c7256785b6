import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createNote, createVisit, createWeight} from '../support/factories';
import {
  chooseOption,
  fillField,
  getButton,
  getHeading,
  openCat,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressHardwareBack,
  queryButton,
} from '../support/renderApp';

const saveWeight = async (text, weightUnit = 'kg') => {
  const app = await openCat({settings: {weightUnit}});
  await pressButton('Add a health note');
  await chooseOption('Weight');
  await fillField(`Weight in ${weightUnit}`, text);
  await pressButton('Save');
  return app;
};

const startNote = async () => {
  const app = await openCat();
  await pressButton('Add a health note');
  await fillField('Note', 'Sneezed twice');
  return app;
};

test.each(['4,5', '4.5', ' 4.5 '])(
  'the weight "%s" saves 4.5 kg without text',
  async text => {
    const {getHousehold} = await saveWeight(text);

    expect(getHousehold().healthNotes).toMatchObject([
      {weightKg: 4.5, text: ''},
    ]);
  },
);

test.each(['4,5.2', '0', '-3'])(
  'the weight "%s" gets a message and stays in the form',
  async text => {
    await saveWeight(text);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter one number above 0, like 4.5.',
    );
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  },
);

test('9.3 lb reads back as 9.3', async () => {
  await saveWeight('9.3', 'lb');

  await pressButton('9.3 lb, Weight · Today');

  expect(screen.getByDisplayValue('9.3')).toBeOnTheScreen();
});

test('editing the text of a note in pounds keeps its exact kilograms', async () => {
  const {getHousehold} = await openCat({
    healthNotes: [createWeight('2027-01-08', 4.5)],
    settings: {weightUnit: 'lb'},
  });
  await pressButton(/^9.92 lb/);
  await fillField('Note', 'After dinner');

  await pressButton('Save');

  expect(getHousehold().healthNotes).toMatchObject([
    {weightKg: 4.5, text: 'After dinner'},
  ]);
});

test('two quick taps on Save add one note', async () => {
  const {getHousehold} = await startNote();

  await pressButtonTwice('Save');

  expect(getHousehold().healthNotes).toHaveLength(1);
});

test('closing a sheet with typed text asks before discarding it', async () => {
  await startNote();

  await pressButton('Close');

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

test('the back button closes a dialog and leaves the sheet below it', async () => {
  await startNote();
  await pressButton('Close');

  await pressHardwareBack();

  expect(screen.getByDisplayValue('Sneezed twice')).toBeOnTheScreen();
});

test('the back button closes an unedited sheet and stays on the screen', async () => {
  await openCat();
  await pressButton('Add a vet visit');

  await pressHardwareBack();

  expect(getHeading('Miso')).toBeOnTheScreen();
});

test('a follow-up before its visit gets a message', async () => {
  await openCat({vetVisits: [createVisit()]});
  await pressButton(/^Booster/);
  await pickValue(/^Follow-up/, '2027-01-04');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A follow-up can’t be before its visit.',
  );
});

test('a follow-up can be cleared from a visit', async () => {
  const {getHousehold} = await openCat({
    vetVisits: [createVisit({followUpDate: '2027-01-18'})],
  });
  await pressButton(/^Booster/);

  await pressButton('Clear Follow-up');
  await pressButton('Save');

  expect(getHousehold().vetVisits).toEqual([createVisit()]);
});

describe.each([
  ['note', /^Finished every bite/],
  ['visit', /^Booster/],
])('a deleted %s', (_, rowName) => {
  beforeEach(async () => {
    await openCat({healthNotes: [createNote()], vetVisits: [createVisit()]});
    await pressButton(rowName);
    await pressButton('Delete');
  });

  test('leaves Cat detail', () => {
    expect(getHeading('Miso')).toBeOnTheScreen();
    expect(queryButton(rowName)).toBeNull();
  });

  test('returns after Undo', async () => {
    await pressButton('Undo');

    expect(getButton(rowName)).toBeOnTheScreen();
  });
});

test('choosing Weight removes the message about missing text', async () => {
  await openCat();
  await pressButton('Add a health note');
  await pressButton('Save');

  await chooseOption('Weight');

  expect(screen.queryByText('Write a few words.')).toBeNull();
});

test('a field’s message is announced to screen readers', async () => {
  await saveWeight('0');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter one number above 0, like 4.5.',
  );
});
