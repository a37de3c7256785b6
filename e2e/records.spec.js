const {createPhotoFile} = require('./support/createPhotoFile');
const {expect, test} = require('./support/previewApp');

test.beforeEach(async ({app}) => {
  await app.openPreview();
  await app.pressButton('Start');
  await app.openTab('Cats');
  await app.pressButton('Add your first cat');
  await app.fillField('Name', 'Miso');
  await app.chooseFile('Choose photo', await createPhotoFile());
  await app.getButton('Remove photo').waitFor();
  await app.pressButton('Save');
});

test('a cat and its photo are still there after a reload', async ({app}) => {
  await app.getButton(/^Miso/).waitFor();

  await app.restartApp();
  await app.openTab('Cats');

  await expect(app.getButton(/^Miso/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('a typed note and a visit appear in the cat’s history', async ({app}) => {
  await app.pressButton(/^Miso/);
  await app.pressButton('Add a health note');
  await app.getByRole('textbox', 'Note').pressSequentially('Ate every bite');
  await app.pressButton('Save');
  await app.pressButton('Add a vet visit');
  await app.fillField('Reason', 'Booster');
  await app.pickValue(/^Follow-up/, '2027-01-18');
  await app.pressButton('Save');

  await app.pressButton('Care history');

  await expect(app.getButton('Miso, Ate every bite')).toBeVisible();
  await expect(app.getButton('Miso, Vet visit · Booster')).toBeVisible();
});

test('editing a scoop’s time in History moves the ring', async ({app}) => {
  await app.pressButton('Scooped');
  await app.openTab('History');
  await app.pressButton(/^Box 1, Scooped/);

  await app.pickValue(/^Time/, '06:30');
  await app.pressButton('Save');
  await app.openTab('Home');

  await expect(
    app.getByRole('img', 'Household freshness: Doing fine, 50%'),
  ).toBeVisible();
});

test('Erase leads to Welcome, also after a reload', async ({app}) => {
  await app.eraseAllData();

  await app.restartApp();

  await expect(app.getHeading('Welcome to Sandglow')).toBeVisible();
});

test('a backup file restores the streak, cat and photo after Erase', async ({
  app,
}) => {
  await app.pressButton('Scooped');
  await app.openTab('Settings');
  const backupPath = await app.downloadFile('Save a backup');
  await app.eraseAllData();

  await app.chooseFile('Restore a backup', backupPath);
  await app.pressButton('Restore');

  await expect(app.getButton('1 day fresh')).toBeVisible();
  await app.openTab('Cats');
  await expect(app.getButton(/^Miso/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});
