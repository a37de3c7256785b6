import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {resumeApp} from '../../src/store/thunks/lifecycleThunks';
import {createBox, createHousehold} from '../support/factories';
import {createNotifeePhone, listReminderTimes} from '../support/notifeePhone';
import {
  createStaggeredBoxes,
  dispatchAndFlush,
} from '../support/notificationStore';

const PLATFORMS = ['android', 'ios'];

const launchPhone = async options => {
  const phone = await createNotifeePhone({
    platform: 'android',
    household: createHousehold(),
    ...options,
  });
  return {...phone, store: await phone.launchApp()};
};

const listPrompts = deliveries =>
  deliveries.filter(({id}) => id.startsWith('full-change'));

test('8. the 19:00 reminder arrives after a restart of the device', async () => {
  const phone = await launchPhone({now: '2027-01-09T18:00'});

  phone.system.clearAlarms();
  phone.clock.setTime('2027-01-09T18:30');
  phone.system.restoreAlarms();

  expect(await phone.runUntil('2027-01-09T23:59')).toMatchObject([
    {id: 'reminder', time: '2027-01-09T19:00'},
  ]);
});

test.each([
  ['android', '2027-03-27', '2027-03-28'],
  ['android', '2027-10-30', '2027-10-31'],
  ['ios', '2027-03-27', '2027-03-28'],
])(
  'on %s a reminder set in Berlin on %s fires at 19:00 on %s',
  async (platform, date, nextDate) => {
    setTimeZone('Europe/Berlin');
    const phone = await launchPhone({platform, now: `${date}T12:00`});

    const deliveries = await phone.runUntil(`${nextDate}T23:59`);

    expect(listReminderTimes(deliveries)).toEqual([
      `${date}T19:00`,
      `${nextDate}T19:00`,
    ]);
  },
);

test.each(PLATFORMS)(
  'on %s the reminder fires at 19:00 New York time after a move and a resume',
  async platform => {
    const phone = await launchPhone({platform});

    setTimeZone('America/New_York');
    await dispatchAndFlush(phone.store, resumeApp());

    expect(await phone.runUntil('2027-01-09T23:59')).toMatchObject([
      {id: 'reminder', at: Date.parse('2027-01-10T00:00Z')},
    ]);
  },
);

test('the reminder fires when exact alarms are denied', async () => {
  const household = createHousehold();
  const phone = await createNotifeePhone({platform: 'android', household});
  phone.system.settings.alarm = 0;

  await phone.launchApp();

  const deliveries = await phone.runUntil('2027-01-09T23:59');
  expect(listReminderTimes(deliveries)).toEqual(['2027-01-09T19:00']);
});

test('three prompts due at 10:00 arrive when the first starts the app headlessly', async () => {
  const boxes = ['a', 'b', 'c'].map(id => createBox({id}));
  const phone = await launchPhone({
    now: '2027-01-15T08:00',
    household: createHousehold({boxes}),
  });

  expect(await phone.runUntil('2027-01-15T12:00')).toMatchObject([
    {id: 'full-change:a', time: '2027-01-15T10:00'},
    {id: 'full-change:b', time: '2027-01-15T10:00'},
    {id: 'full-change:c', time: '2027-01-15T10:00'},
  ]);
});

test('on android all prompts of 80 boxes arrive without a launch', async () => {
  const household = createHousehold({boxes: createStaggeredBoxes(80)});
  const phone = await launchPhone({household});

  const deliveries = await phone.runUntil('2027-02-28T23:59');

  expect(listPrompts(deliveries)).toHaveLength(80);
  expect(phone.logger.getEntries()).toEqual([]);
});

test.each(PLATFORMS)(
  'on %s a box name with HTML characters appears as typed',
  async platform => {
    const boxes = [createBox({name: '<b>Den</b> & co'})];
    const household = createHousehold({boxes});
    const phone = await launchPhone({platform, household});

    const [prompt] = listPrompts(await phone.runUntil('2027-01-15T12:00'));

    expect(prompt.body).toBe('<b>Den</b> & co is ready for all-new litter.');
  },
);

test.each(PLATFORMS)(
  'on %s the reminder fires once each day for a year without a launch',
  async platform => {
    const phone = await launchPhone({platform});
    const expectedTimes = Array.from({length: 365}, (_, index) =>
      new Date(Date.UTC(2027, 0, 9 + index, 19)).toISOString().slice(0, 16),
    );

    const deliveries = await phone.runUntil('2028-01-08T23:59');

    expect(listReminderTimes(deliveries)).toEqual(expectedTimes);
  },
);

test.each(PLATFORMS)(
  'on %s reminders skip three away days and resume without a launch',
  async platform => {
    const pausePeriods = [{startDate: '2027-01-10', endDate: '2027-01-13'}];
    const household = createHousehold({pausePeriods});
    const phone = await launchPhone({platform, household});

    const deliveries = await phone.runUntil('2027-01-14T23:59');

    expect(listReminderTimes(deliveries)).toEqual([
      '2027-01-09T19:00',
      '2027-01-13T19:00',
      '2027-01-14T19:00',
    ]);
  },
);

test.each([
  ['android', 50],
  ['ios', 30],
])(
  'on %s single reminders cover %i of 50 days without a launch',
  async (platform, expectedCount) => {
    const household = createHousehold({settings: {quietWhenFresh: true}});
    const phone = await launchPhone({platform, household});
    await dispatchAndFlush(phone.store, scoopHousehold());

    const deliveries = await phone.runUntil('2027-02-28T23:59');

    expect(listReminderTimes(deliveries)).toHaveLength(expectedCount);
  },
);

test('a launch at 19:20 after a force stop restores tonight and tomorrow', async () => {
  const phone = await launchPhone();
  phone.system.clearAlarms();
  phone.clock.setTime('2027-01-09T19:20');

  await phone.launchApp();

  expect(listReminderTimes(await phone.runUntil('2027-01-10T23:59'))).toEqual([
    '2027-01-09T19:20',
    '2027-01-10T19:00',
  ]);
});

test.each(PLATFORMS)(
  'on %s a launch just after the reminder was dismissed does not repeat it',
  async platform => {
    const phone = await launchPhone({platform});
    await phone.runUntil('2027-01-09T19:01');
    await phone.notifier.dismiss('reminder');

    await phone.launchApp();

    expect(await phone.runUntil('2027-01-09T23:59')).toEqual([]);
  },
);

test('a launch does not repeat a displayed reminder whose delivery event was lost', async () => {
  const phone = await launchPhone();
  phone.clock.setTime('2027-01-09T19:00');
  phone.system.fireAlarm('reminder');

  await phone.launchApp();

  expect(await phone.runUntil('2027-01-09T23:59')).toEqual([]);
});
