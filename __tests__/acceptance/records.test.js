import {
  createCat,
  createEvent,
  createHousehold,
  createJanuaryScoops,
  createLink,
  createNote,
  createVisit,
} from '../support/factories';
import {
  fillField,
  getButton,
  getHeading,
  getHouseholdRing,
  openCat,
  openTab,
  pickValue,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const addVisitAndNote = async () => {
  await openCat();
  await pressButton('Add a vet visit');
  await fillField('Reason', 'Booster');
  await pickValue(/^Follow-up/, '2027-01-18');
  await pressButton('Save');
  await pressButton('Add a health note');
  await fillField('Note', 'A little sleepy');
  await pressButton('Save');
};

test('deleting a scoop in History returns the ring to the previous scoop', async () => {
  const events = ['2027-01-09T06:00', '2027-01-09T17:00'].map(time =>
    createEvent(time),
  );
  await renderApp({household: createHousehold({events})});
  await openTab('History');
  await pressButton('Upstairs, Scooped, 17:00');

  await pressButton('Delete');
  await openTab('Home');

  expect(
    getButton('Needs you most, Upstairs, Scooped 12 hours ago'),
  ).toBeOnTheScreen();
  expect(getHouseholdRing()).toHaveAccessibleName(/, 50%$/);
});

test('a visit with a follow-up and a note appear in Cat detail', async () => {
  await addVisitAndNote();

  expect(getButton('Booster, Today · Follow-up 18 January')).toBeOnTheScreen();
  expect(getButton('A little sleepy, Today')).toBeOnTheScreen();
});

test('a visit and a note appear in the cat’s history', async () => {
  await addVisitAndNote();

  await pressButton('Care history');

  expect(getButton('Miso, Vet visit · Booster')).toBeOnTheScreen();
  expect(getButton('Miso, A little sleepy')).toBeOnTheScreen();
});

const eraseFullHousehold = async () => {
  const household = createHousehold({
    cats: [createCat({photoUri: 'photos/miso.jpg'})],
    boxCats: [createLink()],
    events: createJanuaryScoops([7, 8]),
    healthNotes: [createNote()],
    vetVisits: [createVisit({followUpDate: '2027-01-18'})],
    settings: {analyticsOptIn: true},
  });
  const {services} = await renderApp({household});
  await services.photoStore.writePhoto('photos/miso.jpg', '/9j/');
  services.logger.logError('An earlier failure', new Error('Timeout'));
  await openTab('Settings');
  await pressButton(/^Export history/);
  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');
  return services;
};

test('Erase returns to Welcome', async () => {
  await eraseFullHousehold();

  expect(getHeading('Welcome to Sandglow')).toBeOnTheScreen();
});

test('nothing remains after Erase and a restart', async () => {
  const services = await eraseFullHousehold();

  const {getHousehold} = await restartApp(services);

  expect({
    storedKeys: (await services.keyValueStore.getAllKeys()).sort(),
    bestStreak: getHousehold().streakCache.best,
    photos: await services.photoStore.listPhotos(),
    exportedFiles: services.fileTransfer.getCachedFileNames(),
    notifications: services.notifier.listPending(),
    widgetSnapshot: services.widgetBridge.getDisplayedSnapshot(),
    logEntries: services.logger.getEntries(),
  }).toEqual({
    storedKeys: ['device/0', 'root', 'settings/0', 'streakCache/0'],
    bestStreak: 0,
    photos: [],
    exportedFiles: [],
    notifications: [],
    widgetSnapshot: null,
    logEntries: [],
  });
});
