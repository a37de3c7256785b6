import {EventType} from '@notifee/react-native/jest-mock';
import {
  selectBoxById,
  selectNavigationRequest,
} from '../../src/store/selectors';
import {navigationCompleted} from '../../src/store/slices/navigationRequestSlice';
import {createHousehold} from '../support/factories';
import {createNotifeePhone} from '../support/notifeePhone';

const PROMPT_ID = 'full-change:upstairs';

const createPhoneWithPrompt = async (platform = 'android') => {
  const household = createHousehold();
  const phone = await createNotifeePhone({platform, household});
  await phone.launchApp();
  await phone.runUntil('2027-01-15T11:00');
  return phone;
};

const launchFromNotification = (phone, detail) => {
  phone.notifee.getInitialNotification.mockResolvedValue(detail);
  return phone.launchApp();
};

const getRequest = store => selectNavigationRequest(store.getState());

test('a press that cold-starts the Android app requests its box', async () => {
  const phone = await createPhoneWithPrompt();
  const {detail} = phone.system.createPressEvent(PROMPT_ID);

  const store = await launchFromNotification(phone, detail);

  expect(getRequest(store)).toEqual({boxId: 'upstairs'});
});

test('a cold-start press that also arrives as an event is handled once', async () => {
  const phone = await createPhoneWithPrompt();
  const event = phone.system.createPressEvent(PROMPT_ID);
  const store = await launchFromNotification(phone, event.detail);
  store.dispatch(navigationCompleted());

  await phone.system.handlers.background(event);

  expect(getRequest(store)).toBeNull();
});

test.each([
  ['a replayed launch intent', undefined],
  ['an earlier action', {id: 'full-change'}],
])('an initial notification from %s requests nothing', async (_, action) => {
  const phone = await createPhoneWithPrompt();
  const {detail} = phone.system.createPressEvent(PROMPT_ID);

  const store = await launchFromNotification(phone, {
    ...detail,
    pressAction: action,
  });

  expect(getRequest(store)).toBeNull();
});

test('a press event on iOS requests its box', async () => {
  const {system, launchApp} = await createPhoneWithPrompt('ios');
  const store = await launchApp();

  await system.handlers.foreground(system.createPressEvent(PROMPT_ID));

  expect(getRequest(store)).toEqual({boxId: 'upstairs'});
});

test('presses on the daily reminder on two days are both handled', async () => {
  const {system, clock, launchApp} = await createPhoneWithPrompt();
  const store = await launchApp();
  const event = system.createPressEvent('reminder');
  await system.handlers.foreground(event);
  store.dispatch(navigationCompleted());

  clock.setTime('2027-01-16T19:00');
  await system.handlers.foreground(event);

  expect(getRequest(store)).toEqual({});
});

test.each(['android', 'ios'])(
  'on %s a background Done action stores a full change',
  async platform => {
    const phone = await createPhoneWithPrompt(platform);

    await phone.emitHeadlessEvent(
      phone.system.createActionEvent(PROMPT_ID, 'full-change'),
    );

    const store = await phone.launchApp();
    expect(selectBoxById(store.getState(), 'upstairs').lastFullChangeAt).toBe(
      '2027-01-15T11:00:00.000Z',
    );
  },
);

test.each(['DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'])(
  'a %s event is not forwarded',
  async typeName => {
    const {notifier, system} = await createPhoneWithPrompt();
    const handleEvent = jest.fn();
    await notifier.subscribe(handleEvent);
    const {detail} = system.createDeliveryEvent(PROMPT_ID);

    await system.handlers.background({type: EventType[typeName], detail});

    expect(handleEvent).not.toHaveBeenCalled();
  },
);
