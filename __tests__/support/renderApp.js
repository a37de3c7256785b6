import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  AppState,
  BackHandler,
  Dimensions,
  Linking,
  TextInput,
} from 'react-native';
import App from '../../App';
import {createFakeDateTimePicker} from '../../dev/fakeDateTimePicker';
import {createAppStore} from '../../src/store/createAppStore';
import {subscribeToNotificationEvents} from '../../src/store/thunks/notificationThunks';
import {createCat, createHousehold} from './factories';
import {selectDecodedHousehold} from './selectDecodedHousehold';
import {createTestServices} from './testStore';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetDouble'));
jest.useFakeTimers();

// Longer than a screen transition, and shorter than the reward and a toast.
const TRANSITION_MS = 600;
const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

const appStateHandlers = new Set();
const backHandlers = new Set();
const urlHandlers = new Set();

const createSubscriber = handlers => (_, handler) => {
  handlers.add(handler);
  return {remove: () => handlers.delete(handler)};
};

// Runs action, then lets promises, effects and transitions finish.
export const runAction = async action => {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
};

export const createAppServices = options =>
  createTestServices({
    DateTimePicker: createFakeDateTimePicker(TextInput),
    ...options,
  });

export const mountApp = async services => {
  Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
  AppState.addEventListener = createSubscriber(appStateHandlers);
  BackHandler.addEventListener = createSubscriber(backHandlers);
  Linking.addEventListener = createSubscriber(urlHandlers);
  const store = createAppStore(services);
  render(<App services={services} store={store} />);
  await runAction(() => store.dispatch(subscribeToNotificationEvents()));
  return {
    services,
    store,
    getHousehold: () => selectDecodedHousehold(store.getState()),
  };
};

export const renderApp = async options =>
  mountApp(await createAppServices(options));

export const restartApp = services => {
  screen.unmount();
  return mountApp(services);
};

export const returnToForeground = () =>
  runAction(() => appStateHandlers.forEach(handler => handler('active')));

export const pressHardwareBack = () =>
  runAction(() => [...backHandlers].findLast(handler => handler()));

export const openUrl = url =>
  runAction(() => urlHandlers.forEach(handler => handler({url})));

export const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getButton = name => screen.getByRole('button', {name});

export const queryButton = name => screen.queryByRole('button', {name});

export const getHeading = name => screen.getByRole('heading', {name});

export const getHouseholdRing = () =>
  screen.getByLabelText(/^Household freshness/);

export const pressControl = (role, name) => {
  const control = screen.getByRole(role, {name});
  return runAction(() => fireEvent.press(control));
};

export const pressButton = name => pressControl('button', name);

export const pressButtonTwice = name => {
  const button = getButton(name);
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
};

// Jest runs as iOS, where a tab has the button role.
export const openTab = pressButton;

export const chooseOption = name => pressControl('radio', name);

export const fillField = (label, text) => {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
};

// value is 'YYYY-MM-DD' or 'HH:mm'.
export const pickValue = async (buttonName, value) => {
  await pressButton(buttonName);
  await fillField(/^Choose a (date|time)$/, value);
  await pressButton('Done');
};

export const openCat = async overrides => {
  const household = createHousehold({cats: [createCat()], ...overrides});
  const app = await renderApp({household});
  await openTab('Cats');
  await pressButton(/^Miso/);
  return app;
};
