import {screen} from '@testing-library/react-native';
import backupVersion1 from '../fixtures/backupVersion1.json';
import {createHousehold} from '../support/factories';
import {
  advanceTimers,
  createAppServices,
  fillField,
  getButton,
  getHeading,
  getHouseholdRing,
  mountApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const renderWithRoot = async rootJson => {
  const services = await createAppServices({household: createHousehold()});
  await services.keyValueStore.setItem('root', rootJson);
  return mountApp(services);
};

const scoopWithFailedWrite = async () => {
  const {services} = await renderApp({household: createHousehold()});
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('Disk is full'));
  await pressButton('Scooped');
  return services;
};

const restoreFixture = async ({fileTransfer}) => {
  fileTransfer.setPickedFile({text: JSON.stringify(backupVersion1)});
  await pressButton('Restore a backup');
  await pressButton('Restore');
};

test('a slow read shows a loading indicator and not Welcome', async () => {
  const services = await createAppServices({household: createHousehold()});
  jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockReturnValue(new Promise(() => {}));

  await mountApp(services);
  await advanceTimers(6000);

  expect(screen.getByLabelText('Opening your records')).toBeOnTheScreen();
});

test('Try again after a failed read opens Home', async () => {
  const services = await createAppServices({household: createHousehold()});
  jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockRejectedValueOnce(new Error('Disk I/O error'));
  await mountApp(services);

  await pressButton('Try again');

  expect(getButton(/^Needs you most, Upstairs/)).toBeOnTheScreen();
});

test('Try again on corrupt storage says that it failed again', async () => {
  await renderWithRoot('{');

  await pressButton('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'They still didn’t open.',
  );
});

test('a newer schemaVersion asks for an update', async () => {
  await renderWithRoot('{"schemaVersion":2}');

  expect(getHeading('Sandglow needs an update')).toBeOnTheScreen();
});

test('starting afresh takes the typed ERASE and leads to Welcome', async () => {
  await renderWithRoot('{');
  await pressButton('Start afresh');

  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');

  expect(getHeading('Welcome to Sandglow')).toBeOnTheScreen();
});

test.each([
  ['the recovery screen', () => renderWithRoot('{')],
  ['Welcome', () => renderApp()],
])(
  'a backup restored from %s opens Home after a restart',
  async (_, renderScreen) => {
    const {services} = await renderScreen();

    await restoreFixture(services);
    await restartApp(services);

    expect(getHouseholdRing()).toBeOnTheScreen();
  },
);

test('a failed write shows a banner and keeps the scoop on screen', async () => {
  await scoopWithFailedWrite();

  expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  expect(getHouseholdRing()).toHaveAccessibleName(/100%$/);
});

test('Try again removes the banner once the write succeeds', async () => {
  await scoopWithFailedWrite();

  await pressButton('Try again');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed write is retried without a tap', async () => {
  const services = await scoopWithFailedWrite();

  await advanceTimers(5000);
  await restartApp(services);

  expect(getButton('1 day fresh')).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const DateTimePicker = () => {
    throw new Error('Simulated render error');
  };
  await renderApp({household: createHousehold(), DateTimePicker});
  await openTab('Settings');

  await pressButton(/^Reminder time/);
  consoleError.mockRestore();
  await pressButton('Back to Home');

  expect(getHouseholdRing()).toBeOnTheScreen();
});
