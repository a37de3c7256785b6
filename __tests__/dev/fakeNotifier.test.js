import {createFakeClock} from '../../dev/fakeClock';
import {createFakeNotifier} from '../../dev/fakeNotifier';
import {DEFAULT_NOW} from '../support/factories';

const content = {title: 'Title', body: 'Body', target: {}};
const date = new Date('2027-01-15T10:00Z');

const createFakes = options => {
  const clock = createFakeClock(() => Date.parse(DEFAULT_NOW));
  return {clock, notifier: createFakeNotifier({clock, ...options})};
};

test('scheduling resolves to false when the permission is denied', async () => {
  const {notifier} = createFakes();
  notifier.setPermission('denied');

  expect(await notifier.scheduleDaily('daily', '19:00', content)).toBe(false);
  expect(await notifier.scheduleOnce('once', date, content)).toBe(false);
  expect(notifier.listPending()).toEqual([]);
});

test('scheduleOnce rejects a date that is not in the future', async () => {
  const {notifier} = createFakes();

  await expect(
    notifier.scheduleOnce('once', new Date(DEFAULT_NOW), content),
  ).rejects.toThrow('not in the future');
});

test('scheduleOnce rejects a 51st pending notification', async () => {
  const {notifier} = createFakes();
  for (let index = 0; index < 50; index += 1) {
    await notifier.scheduleOnce(`once-${index}`, date, content);
  }

  await expect(notifier.scheduleOnce('extra', date, content)).rejects.toThrow(
    '50 notifications are already pending',
  );
});

test('scheduling a pending id replaces that notification', async () => {
  const {notifier} = createFakes();
  await notifier.scheduleDaily('shared', '19:00', content);

  await notifier.scheduleOnce('shared', date, content);

  expect(notifier.listPending()).toEqual([
    {id: 'shared', fireAt: date.getTime(), repeat: false, content},
  ]);
});

test('a daily notification repeats at the same local time', async () => {
  const {notifier, clock} = createFakes();
  await notifier.scheduleDaily('daily', '19:00', content);
  clock.setTime('2027-03-27T19:00Z');

  await notifier.deliverDue();

  expect(notifier.listPending()).toMatchObject([
    {fireAt: Date.parse('2027-03-28T19:00+01:00')},
  ]);
});

test('deliverDue displays nothing after the permission is revoked', async () => {
  const {notifier, clock} = createFakes();
  await notifier.scheduleOnce('once', date, content);
  notifier.setPermission('denied');
  clock.setTime(date);

  expect(await notifier.deliverDue()).toEqual([]);
  expect(notifier.listDisplayed()).toEqual([]);
});

test('a notification is delivered after a restart from the serialised state', async () => {
  const onChange = jest.fn();
  await createFakes({onChange}).notifier.scheduleOnce('once', date, content);
  const initialState = JSON.parse(JSON.stringify(onChange.mock.lastCall[0]));

  const {notifier, clock} = createFakes({initialState});
  clock.setTime(date);

  expect(await notifier.deliverDue()).toMatchObject([{id: 'once', content}]);
});

test('a press from before subscribe reaches the first subscriber only', async () => {
  const {notifier, clock} = createFakes();
  await notifier.scheduleOnce('once', date, content);
  clock.setTime(date);
  await notifier.deliverDue();
  await notifier.pressNotification('once');
  const handleEvent = jest.fn();

  await notifier.subscribe(handleEvent);
  await notifier.subscribe(handleEvent);

  expect(handleEvent.mock.calls).toMatchObject([[{type: 'press', id: 'once'}]]);
});

test('pressNotification rejects an id that is not displayed', async () => {
  const {notifier} = createFakes();

  await expect(notifier.pressNotification('once')).rejects.toThrow(
    'Notification once is not displayed',
  );
});
