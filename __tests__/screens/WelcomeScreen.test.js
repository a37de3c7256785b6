import {screen} from '@testing-library/react-native';
import {
  fillField,
  getHeading,
  pickValue,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

test('Start stores the typed box name and the chosen reminder time', async () => {
  const {getHousehold} = await renderApp();
  await fillField('Name your first box', ' Hallway ');
  await pickValue(/^Scoop reminder/, '20:30');

  await pressButton('Start');

  expect(getHousehold()).toMatchObject({
    boxes: [{name: 'Hallway'}],
    settings: {reminderTime: '20:30'},
  });
});

test('Skip stores the defaults', async () => {
  const {getHousehold} = await renderApp();
  await fillField('Name your first box', '');

  await pressButton('Skip');

  expect(getHousehold()).toMatchObject({
    boxes: [
      {name: 'Box 1', scoopIntervalHours: 24, fullChangeIntervalDays: 14},
    ],
    settings: {
      reminderTime: '19:00',
      analyticsOptIn: false,
      quietWhenFresh: false,
    },
  });
});

test.each(['Start', 'Skip'])(
  '%s requests notification permission',
  async label => {
    const {services} = await renderApp();
    const requestPermission = jest.spyOn(
      services.notifier,
      'requestPermission',
    );

    await pressButton(label);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  },
);

test('a blank box name gets a message', async () => {
  await renderApp();
  await fillField('Name your first box', '  ');

  await pressButton('Start');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a name.');
});

test('a restart after Start opens Home', async () => {
  const {services} = await renderApp();
  await pressButton('Start');

  await restartApp(services);

  expect(getHeading('Good evening')).toBeOnTheScreen();
});
