// Runs index.js with the real adapters. Only the native libraries are replaced.
import notifee from '@notifee/react-native';
import {render} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {pressButton, runAction} from './support/renderApp';

jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/jest-mock'),
  __esModule: true,
  default: require('./support/notifeeDouble').createNotifeeDouble({
    platform: 'ios',
    clock: {now: () => Date.now()},
  }).notifee,
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    require('../dev/fakeKeyValueStore').createFakeKeyValueStore(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({
  mkdir: async () => {},
  readDir: async () => [],
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

const writeSnapshot = jest.fn();

beforeAll(async () => {
  NativeModules.SandglowWidget = {writeSnapshot, reloadWidgets: jest.fn()};
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'Sandglow',
  );
  const Root = getRoot();

  render(<Root />);
  await runAction(() => {});
  await pressButton('Start');
  await pressButton('Scooped');
});

test('the phone entry point schedules the reminder through Notifee', async () => {
  expect(await notifee.getTriggerNotificationIds()).toContain('reminder');
});

test('the phone entry point passes a scoop to the native widget module', () => {
  expect(JSON.parse(writeSnapshot.mock.lastCall[0])).toMatchObject({
    focusBoxName: 'Box 1',
    householdFill: 1,
  });
});
