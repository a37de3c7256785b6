import {screen} from '@testing-library/react-native';
import {
  createCat,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createNote,
  createTwoBoxes,
  createVisit,
  createWeight,
} from '../support/factories';
import {
  chooseOption,
  fillField,
  getButton,
  getHeading,
  openCat,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const startNewCat = async overrides => {
  const app = await renderApp({household: createHousehold(overrides)});
  await openTab('Cats');
  await pressButton('Add your first cat');
  await fillField('Name', 'Miso');
  return app;
};

test('a new cat shows its age and is linked to the only box', async () => {
  await startNewCat();
  await pickValue(/^Birth date/, '2026-11-07');

  await pressButton('Save');

  expect(getButton('Miso, 9 weeks · Upstairs')).toBeOnTheScreen();
});

test('a new cat is linked to no box when there are two', async () => {
  const {getHousehold} = await startNewCat({boxes: createTwoBoxes()});

  await pressButton('Save');

  expect(getHousehold().boxCats).toEqual([]);
});

test('a future birth date gets a message', async () => {
  await startNewCat();
  await pickValue(/^Birth date/, '2027-01-10');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose today or an earlier day.',
  );
});

test('a newly linked cat inherits no history', async () => {
  await startNewCat({events: createJanuaryScoops([8, 9])});
  await pressButton('Save');

  await pressButton(/^Miso/);
  await pressButton('Care history');

  expect(getHeading('Nothing matches')).toBeOnTheScreen();
});

test('an unlinked cat keeps its past history and gains no more', async () => {
  const {services} = await openCat({
    boxCats: [createLink()],
    events: createJanuaryScoops([9]),
  });
  await pressButton('Edit');
  await pressControl('checkbox', 'Upstairs');
  await pressButton('Save');

  services.clock.setTime('2027-01-09T19:00');
  await pressButton('Scooped');
  await openTab('Cats');
  await pressButton('Care history');

  expect(getButton(/^Upstairs, Scooped/)).toHaveAccessibleName(/08:00$/);
});

test('deleting a cat removes its notes, visits and links', async () => {
  const {getHousehold} = await openCat({
    boxCats: [createLink()],
    healthNotes: [createNote()],
    vetVisits: [createVisit()],
  });
  await pressButton('Edit');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(getHousehold()).toMatchObject({
    cats: [],
    boxCats: [],
    healthNotes: [],
    vetVisits: [],
  });
  expect(getButton('Add your first cat')).toBeOnTheScreen();
});

test('a cat deleted from another tab closes its open screens', async () => {
  await openCat({boxCats: [createLink()]});
  await pressButton('Vet summary');
  await openTab('Home');
  await pressButton(/^Needs you most/);
  await pressButton('Miso');
  await pressButton('Edit');
  await pressButton('Delete');
  await pressButton('Delete');

  await openTab('Cats');

  expect(getButton('Add your first cat')).toBeOnTheScreen();
});

test('the card shows the earliest follow-up that has not passed', async () => {
  const vetVisits = ['2027-01-08', '2027-02-01', '2027-01-18'].map(
    followUpDate => createVisit({id: followUpDate, followUpDate}),
  );

  await renderApp({
    household: createHousehold({cats: [createCat()], vetVisits}),
  });
  await openTab('Cats');

  expect(getButton('Miso, Follow-up 18 January')).toBeOnTheScreen();
});

test('Cat detail shows the next follow-up', async () => {
  await openCat({vetVisits: [createVisit({followUpDate: '2027-01-10'})]});

  expect(screen.getByText('Follow-up tomorrow')).toBeOnTheScreen();
});

test('a cat with 1,000 notes lists three, followed by its visits', async () => {
  const healthNotes = Array.from({length: 1000}, (_, index) =>
    createNote({id: `note-${index}`}),
  );

  await openCat({healthNotes, vetVisits: [createVisit()]});

  expect(screen.getAllByText('Finished every bite')).toHaveLength(3);
  expect(getButton(/^Booster/)).toBeOnTheScreen();
});

test('two weights draw a chart that states the change', async () => {
  const healthNotes = [
    createWeight('2026-07-10', 4.62),
    createWeight('2027-01-03', 4.42),
  ];

  await openCat({healthNotes});

  expect(
    screen.getByLabelText('Chart of 2 weights: 0.2 kg lighter since July'),
  ).toBeOnTheScreen();
});

test('choosing a longer period adds older notes to the vet summary', async () => {
  await openCat({healthNotes: [createNote({date: '2026-06-01'})]});
  await pressButton('Vet summary');

  await chooseOption('1 year');

  expect(screen.getByText('Finished every bite')).toBeOnTheScreen();
});

test('Share sends the vet summary since the last visit as text', async () => {
  const {services} = await openCat({vetVisits: [createVisit()]});
  await pressButton('Vet summary');

  await pressButton('Share');

  expect(services.fileTransfer.getSharedItems()[0].text).toMatch(
    /^Vet summary for Miso\n5 January 2027 to 9 January 2027\n/,
  );
});
