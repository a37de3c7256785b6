import dayjs from 'dayjs';
import {createAppStore} from '../../src/store/createAppStore';
import {launchApp} from '../../src/store/thunks/lifecycleThunks';
import {subscribeToNotificationEvents} from '../../src/store/thunks/notificationThunks';
import {createBox, createHousehold} from './factories';
import {createTestServices, flushPromises} from './testStore';

export const formatLocalTime = instant =>
  dayjs(instant).format('YYYY-MM-DDTHH:mm');

export const mapIdsToTimes = notifications =>
  Object.fromEntries(
    notifications.map(({id, fireAt}) => [id, formatLocalTime(fireAt)]),
  );

// box-0 is due on 10 January 2027, and two boxes are due on each day from then.
export const createStaggeredBoxes = boxCount =>
  Array.from({length: boxCount}, (_, index) =>
    createBox({
      id: `box-${index}`,
      fullChangeIntervalDays: 9 + Math.floor(index / 2),
    }),
  );

export const dispatchAndFlush = async (store, action) => {
  await store.dispatch(action);
  await flushPromises();
};

// What index.js does before any screen mounts.
export const startHeadlessStore = async services => {
  const store = createAppStore(services);
  await store.dispatch(subscribeToNotificationEvents());
  return store;
};

export const launchSubscribedStore = async services => {
  const store = await startHeadlessStore(services);
  await dispatchAndFlush(store, launchApp());
  return store;
};

export const createSubscribedStore = async options => {
  const services = await createTestServices({
    household: createHousehold(),
    ...options,
  });
  return {...services, services, store: await launchSubscribedStore(services)};
};

// Returns a list that receives the name of each later schedule or cancel call.
export const recordSchedulingCalls = notifier => {
  const calls = [];
  ['scheduleDaily', 'scheduleOnce', 'cancel', 'cancelAll'].forEach(name => {
    const method = notifier[name];
    notifier[name] = (...args) => {
      calls.push(name);
      return method(...args);
    };
  });
  return calls;
};
