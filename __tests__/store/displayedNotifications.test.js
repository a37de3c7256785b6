import {archiveBox} from '../../src/store/thunks/boxThunks';
import {
  logBoxCare,
  logEarlierCare,
  scoopHousehold,
} from '../../src/store/thunks/careThunks';
import {deleteCat} from '../../src/store/thunks/catThunks';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {launchApp} from '../../src/store/thunks/lifecycleThunks';
import {
  createBox,
  createCat,
  createHousehold,
  createVisit,
} from '../support/factories';
import {
  createSubscribedStore,
  dispatchAndFlush,
} from '../support/notificationStore';

const FOLLOW_UP_ID = 'follow-up:miso:2027-01-15';
const PROMPT_ID = 'full-change:upstairs';
const ALL_IDS = [FOLLOW_UP_ID, PROMPT_ID, 'reminder'];

const displayAllNotifications = async () => {
  const app = await createSubscribedStore({
    now: '2027-01-15T08:00',
    household: createHousehold({
      boxes: [createBox(), createBox({id: 'loft', fullChangeIntervalDays: 30})],
      cats: [createCat()],
      vetVisits: [createVisit({followUpDate: '2027-01-15'})],
    }),
  });
  app.clock.setTime('2027-01-15T19:00');
  await app.notifier.deliverDue();
  return app;
};

const listDisplayedIds = notifier => notifier.listDisplayed().map(({id}) => id);

test.each([
  ['a household scoop', 'reminder', scoopHousehold()],
  [
    'a full change',
    PROMPT_ID,
    logBoxCare({boxId: 'upstairs', type: 'full_change'}),
  ],
  ['archiving the box', PROMPT_ID, archiveBox('upstairs')],
  ['deleting the cat', FOLLOW_UP_ID, deleteCat('miso')],
])('%s dismisses only %s', async (_, dismissedId, action) => {
  const {store, notifier} = await displayAllNotifications();

  await dispatchAndFlush(store, action);

  expect(listDisplayedIds(notifier)).toEqual(
    ALL_IDS.filter(id => id !== dismissedId),
  );
});

test.each([
  ['a launch', launchApp()],
  ['a scoop of one of two boxes', logBoxCare({boxId: 'loft', type: 'scoop'})],
  [
    'a household scoop added for yesterday',
    logEarlierCare({
      type: 'scoop',
      boxIds: ['upstairs', 'loft'],
      instant: Date.parse('2027-01-14T20:00Z'),
    }),
  ],
])('%s dismisses nothing', async (_, action) => {
  const {store, notifier} = await displayAllNotifications();

  await dispatchAndFlush(store, action);

  expect(listDisplayedIds(notifier)).toEqual(ALL_IDS);
});

test('eraseAllData leaves nothing pending or displayed', async () => {
  const {store, notifier} = await displayAllNotifications();

  await dispatchAndFlush(store, eraseAllData());

  expect(notifier.getState()).toMatchObject({pending: [], displayed: []});
});
