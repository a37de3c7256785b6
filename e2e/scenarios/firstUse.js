const {createPhotoFile} = require('../support/createPhotoFile');

module.exports = {
  'empty states': async ({app, checkState}) => {
    await checkState('welcome');
    await app.pressButton(/^Scoop reminder/);
    await checkState('time-picker');
    await app.pressButton('Cancel');
    await app.fillField('Name your first box', ' ');
    await app.pressButton('Start');
    await checkState('welcome-invalid');
    await app.pressButton('Skip');
    await checkState('home-new');
    await app.openTab('Cats');
    await checkState('cats-empty');
    await app.openTab('History');
    await checkState('history-empty');
    await app.openTab('Settings');
    await app.pressButton(/^Away/);
    await checkState('away-empty');
    await app.openTab('Home');
    await app.pressButton(/^Needs you most/);
    await checkState('box-detail-new');
    await app.pressButton('Archive');
    await app.dismissToast();
    await checkState('home-empty');
    await app.pressButton(/^Archived boxes/);
    await app.pressButton(/^Bring back/);
    await checkState('archived-boxes-empty');
  },

  'a box with a photo and an unbroken name': async ({app, checkState}) => {
    await app.pressButton('Start');
    await app.pressButton('Scooped');
    await app.pressButton('Add a box');
    await app.chooseFile('Choose photo', await createPhotoFile());
    await app.getButton('Remove photo').waitFor();
    await app.fillField('Name', 'W'.repeat(40));
    await app.pressButton('Save');
    await checkState('home-photo');
    await app.pressButton(/^Needs you most/);
    await checkState('box-detail-photo');
    await app.pressButton('Scoop this box');
    await checkState('box-detail-scooped');
  },

  'a first cat': async ({app, checkState}) => {
    await app.pressButton('Start');
    await app.openTab('Cats');
    await app.pressButton('Add your first cat');
    await app.setPermission('photos', 'denied');
    await app.pressButton('Take photo');
    await checkState('cat-edit-photo-denied');
    await app.setPermission('photos', 'granted');
    await app.chooseFile('Choose photo', await createPhotoFile());
    await app.fillField('Name', 'Miso');
    await checkState('cat-edit-photo');
    await app.pressButton('Back');
    await checkState('discard-dialog');
    await app.pressButton('Keep editing');
    await app.pressButton('Save');
    await app.pressButton(/^Miso/);
    await checkState('cat-detail-new');
    await app.pressButton('Add a health note');
    await app.chooseOption('Weight');
    await app.fillField('Weight in kg', '4,5.2');
    await app.pressButton('Save');
    await checkState('health-note-invalid');
    await app.fillField('Weight in kg', '4.5');
    await app.pressButton('Save');
    await checkState('cat-detail-one-weight');
  },
};
