import {createNotifier} from '../../src/services/notifier';
import {createNotifeeDouble} from './notifeeDouble';
import {
  formatLocalTime,
  launchSubscribedStore,
  startHeadlessStore,
} from './notificationStore';
import {createTestServices} from './testStore';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

// The real store and the real adapter over the Notifee double.
export const createNotifeePhone = async ({platform, ...options}) => {
  const services = await createTestServices(options);
  const {clock} = services;
  const {notifee, system} = createNotifeeDouble({platform, clock});

  const createProcessServices = () => ({
    ...services,
    notifier: createNotifier({notifee, platform, clock}),
  });

  // Each event starts a new process, as it does when the app is closed.
  const emitHeadlessEvent = async event => {
    const store = await startHeadlessStore(createProcessServices());
    await system.handlers.background(event);
    return store;
  };

  // Lets time pass with the app closed, and returns what was displayed.
  const runUntil = async localTime => {
    const endAt = new Date(localTime).getTime();
    const deliveries = [];
    while (system.listAlarms()[0]?.at <= endAt) {
      const [{id, at}] = system.listAlarms();
      clock.setTime(Math.max(at, clock.now()));
      const delivery = system.fireAlarm(id);
      if (delivery) {
        deliveries.push({...delivery, time: formatLocalTime(delivery.at)});
      }
      if (delivery && platform === 'android') {
        await emitHeadlessEvent(system.createDeliveryEvent(id));
      }
    }
    clock.setTime(endAt);
    return deliveries;
  };

  return {
    ...createProcessServices(),
    notifee,
    system,
    emitHeadlessEvent,
    runUntil,
    launchApp: () => launchSubscribedStore(createProcessServices()),
  };
};

export const listReminderTimes = deliveries =>
  deliveries.filter(({id}) => id.startsWith('reminder')).map(({time}) => time);
