import {screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {createCat, createHousehold} from '../support/factories';
import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const openSettings = async overrides => {
  const app = await renderApp({household: createHousehold(overrides)});
  await openTab('Settings');
  return app;
};

test.each([
  [/^Evening reminder/, {reminderEnabled: false}],
  [/^Stay quiet/, {quietWhenFresh: true}],
  [/^Anonymous usage sharing/, {analyticsOptIn: true}],
])('the switch %s stores %j', async (name, expectedSettings) => {
  const {getHousehold} = await openSettings();

  await pressControl('switch', name);

  expect(getHousehold().settings).toMatchObject(expectedSettings);
});

test.each([
  [/^Reminder time/, '2027-01-09T20:15'],
  [/^Full-change prompt/, '2027-01-15T20:15'],
])('changing %s schedules a notification at %s', async (name, expectedTime) => {
  const {services} = await openSettings();

  await pickValue(name, '20:15');

  expect(services.notifier.listPending().map(({fireAt}) => fireAt)).toContain(
    Date.parse(expectedTime),
  );
});

test('choosing lb stores the weight unit', async () => {
  const {getHousehold} = await openSettings();

  await chooseOption('lb');

  expect(getHousehold().settings.weightUnit).toBe('lb');
});

test('Settings shows the version of package.json', async () => {
  await openSettings();

  expect(
    screen.getByText(`Sandglow ${version}`, {exact: false}),
  ).toBeOnTheScreen();
});

test('Erase is disabled until ERASE is typed', async () => {
  await openSettings();
  await pressButton('Erase all data');

  await fillField('Type ERASE to confirm', 'ERAS');

  expect(getButton('Erase')).toBeDisabled();
});

test('a failed Erase says so and keeps the records', async () => {
  const {services, getHousehold} = await openSettings();
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('Disk I/O error'));
  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');

  await pressButton('Erase');

  expect(screen.getByText(/nothing was erased/)).toBeOnTheScreen();
  expect(getHousehold().boxes).toHaveLength(1);
});

test('Settings shows the date of the last backup', async () => {
  await openSettings();

  await pressButton('Save a backup');

  expect(getButton('Save a backup, Today')).toBeOnTheScreen();
});

test('a backup shows progress until it finishes', async () => {
  const {services} = await openSettings();
  jest
    .spyOn(services.fileTransfer, 'saveFile')
    .mockReturnValue(new Promise(() => {}));

  await pressButton('Save a backup');

  expect(
    screen.getByRole('progressbar', {name: 'Saving a backup'}),
  ).toBeOnTheScreen();
});

const pickEarlierBackup = async () => {
  const app = await openSettings({cats: [createCat()]});
  const {fileTransfer} = app.services;
  await pressButton('Save a backup');
  fileTransfer.setPickedFile(fileTransfer.getSharedItems()[0]);
  await pressButton('Scooped');
  await openTab('Settings');
  await pressButton('Restore a backup');
  return app;
};

test('a restore first shows what the file holds and what it replaces', async () => {
  await pickEarlierBackup();

  expect(screen.getByText('1 box, 1 cat')).toBeOnTheScreen();
  expect(screen.getByText('1 box, 1 cat, 1 scoop or change')).toBeOnTheScreen();
});

test.each([
  ['Restore', '0 days fresh'],
  ['Cancel', '1 day fresh'],
])('answering %s leaves Home at "%s"', async (label, expectedStreak) => {
  await pickEarlierBackup();

  await pressButton(label);
  await openTab('Home');

  expect(getButton(expectedStreak)).toBeOnTheScreen();
});

test('another app’s file gets a dialog that names the cause', async () => {
  const {services} = await openSettings();
  services.fileTransfer.setPickedFile({text: '{"recipes": []}'});

  await pressButton('Restore a backup');

  expect(screen.getByText(/isn’t a Sandglow backup/)).toBeOnTheScreen();
});
