import {screen} from '@testing-library/react-native';
import {createFakeNotifier} from '../../dev/fakeNotifier';
import {navigationRequested} from '../../src/store/slices/navigationRequestSlice';
import {createCat, createHousehold, createVisit} from '../support/factories';
import {
  chooseOption,
  createAppServices,
  getHeading,
  getHouseholdRing,
  mountApp,
  openTab,
  openUrl,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  returnToForeground,
  runAction,
} from '../support/renderApp';

const REMINDER_CARD = 'Reminders are off — turn on in Settings';
const EXACT_ALARM_OFFER = /^Allow on-time reminders/;

const renderWithDenied = async setterName => {
  const services = await createAppServices({household: createHousehold()});
  services.notifier[setterName]('denied');
  await mountApp(services);
  return services;
};

// Returns services on which a reminder, a prompt and a follow-up are displayed.
const deliverNotifications = async () => {
  const household = createHousehold({
    cats: [createCat()],
    vetVisits: [createVisit({followUpDate: '2027-01-15'})],
  });
  const {services} = await renderApp({household});
  services.clock.setTime('2027-01-15T19:00');
  await runAction(services.notifier.deliverDue);
  return services;
};

test('the reminder card stays dismissed after a restart', async () => {
  const services = await renderWithDenied('setPermission');

  await pressButton('Dismiss');
  await restartApp(services);

  expect(queryButton(REMINDER_CARD)).toBeNull();
});

test('the reminder card disappears on return with permission granted', async () => {
  const {notifier} = await renderWithDenied('setPermission');
  await pressButton(REMINDER_CARD);

  notifier.setPermission('granted');
  await returnToForeground();

  expect(queryButton(REMINDER_CARD)).toBeNull();
});

test('the denied status in Settings opens the system settings', async () => {
  const {notifier} = await renderWithDenied('setPermission');
  await openTab('Settings');

  await pressButton(/^Notifications/);

  expect(notifier.getState().openedSettings).toBe('notifications');
});

test('the status in Settings updates on return with permission granted', async () => {
  const {notifier} = await renderWithDenied('setPermission');
  await openTab('Settings');

  notifier.setPermission('granted');
  await returnToForeground();

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('Home offers on-time reminders once', async () => {
  const services = await renderWithDenied('setExactAlarmPermission');

  await pressButton(EXACT_ALARM_OFFER);
  await restartApp(services);

  expect(queryButton(EXACT_ALARM_OFFER)).toBeNull();
});

test('Settings keeps the on-time offer after Home’s is dismissed', async () => {
  const {notifier} = await renderWithDenied('setExactAlarmPermission');
  await pressButton('Dismiss');
  await openTab('Settings');

  await pressButton(EXACT_ALARM_OFFER);

  expect(notifier.getState().openedSettings).toBe('exactAlarms');
});

describe.each([
  ['reminder', 'Good evening'],
  ['full-change:upstairs', 'Upstairs'],
  ['follow-up:miso:2027-01-15', 'Miso'],
])('tapping the notification %s', (id, expectedHeading) => {
  test(`opens "${expectedHeading}" over an open edit screen`, async () => {
    const {notifier} = await deliverNotifications();
    await openTab('Cats');
    await pressButton('Add a cat');

    await runAction(() => notifier.pressNotification(id));

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test(`opens "${expectedHeading}" from a cold start`, async () => {
    const services = await deliverNotifications();
    const notifier = createFakeNotifier({
      clock: services.clock,
      initialState: services.notifier.getState(),
    });

    await notifier.pressNotification(id);
    await restartApp({...services, notifier});

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

test('Back from a box that a prompt opened leads to Home', async () => {
  const {notifier} = await deliverNotifications();
  await runAction(() => notifier.pressNotification('full-change:upstairs'));

  await pressButton('Back');

  expect(getHouseholdRing()).toBeOnTheScreen();
});

test('a request for a deleted box leads to Home', async () => {
  const {store} = await renderApp({household: createHousehold()});
  await openTab('Settings');

  await runAction(() =>
    store.dispatch(navigationRequested({boxId: 'deleted'})),
  );

  expect(getHouseholdRing()).toBeOnTheScreen();
});

test('the widget URL opens Home', async () => {
  await renderApp({household: createHousehold()});
  await pressButton(/^Needs you most/);

  await openUrl('sandglow://home');

  expect(getHouseholdRing()).toBeOnTheScreen();
});

test('the widget URL closes an open dialog', async () => {
  await renderApp({household: createHousehold()});
  await pressButton(/^Needs you most/);
  await pressButton('Delete');

  await openUrl('sandglow://home');

  expect(getHouseholdRing()).toBeOnTheScreen();
});

test('the widget URL asks before closing an edited sheet', async () => {
  await renderApp({household: createHousehold()});
  await pressButton('Scooped earlier');
  await chooseOption('Last night');

  await openUrl('sandglow://home');

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});
