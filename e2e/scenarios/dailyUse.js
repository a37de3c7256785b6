module.exports = {
  Home: async ({app, sample, checkState}) => {
    await app.loadSample(sample);
    await checkState('home');
    await app.pressButton('Scooped');
    await checkState('home-scooped');
    await app.dismissToast();
    await app.pressButton('Scooped');
    await checkState('another-scoop-dialog');
    await app.pressButton('Not now');
    await app.setPermission('exactAlarms', 'denied');
    await checkState('home-exact-alarm-offer');
    await app.setPermission('notifications', 'denied');
    await checkState('home-reminders-off');
    await app.openTab('Settings');
    await checkState('settings-denied');
  },

  boxes: async ({app, sample, checkState}) => {
    await app.loadSample(sample);
    await app.pressButton(/^Needs you most/);
    await checkState('box-detail');
    await app.pressButton('Edit');
    await checkState('box-edit');
    await app.fillField('Scoop every (hours)', '8');
    await app.pressButton('Save');
    await checkState('box-edit-invalid');
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await app.pressButton('Delete');
    await checkState('box-delete-dialog');
    await app.pressButton('Archive instead');
    await app.dismissToast();
    await app.pressButton(/^Archived boxes/);
    await checkState('archived-boxes');
    await app.pressButton(/Resting/);
    await checkState('box-detail-archived');
  },

  cats: async ({app, sample, checkState}) => {
    await app.loadSample(sample);
    await app.openTab('Cats');
    await checkState('cats');
    await app.pressButton(/^Miso/);
    await checkState('cat-detail');
    await app.pressButton(/Weight · /);
    await checkState('health-note-sheet');
    await app.pressButton('Close');
    await app.pressButton(/^Yearly check-up/);
    await checkState('vet-visit-sheet');
    await app.pressButton('Close');
    await app.pressButton('Vet summary');
    await checkState('vet-summary');
    await app.pressButton('Back');
    await app.pressButton('Edit');
    await checkState('cat-edit');
    await app.pressButton('Delete');
    await checkState('cat-delete-dialog');
  },

  History: async ({app, sample, checkState}) => {
    await app.loadSample(sample);
    await app.openTab('History');
    await checkState('history');
    await app.pressButton(/, Scooped, /);
    await checkState('care-event-sheet');
    await app.pressButton('Close');
    await app.pressButton('Scooped earlier');
    await checkState('scooped-earlier-sheet');
    await app.pressButton('Close');
    await app.pressButton('All boxes');
    await checkState('filter-sheet');
    await app.chooseOption(/^Upstairs/);
    await app.pressButton('All types');
    await app.chooseOption('Vet visits');
    await checkState('history-no-match');
    await app.pressButton('Calendar');
    await checkState('calendar');
  },

  Settings: async ({app, sample, checkState}) => {
    await app.loadSample(sample);
    await app.openTab('Settings');
    await checkState('settings');
    const backupPath = await app.downloadFile('Save a backup');
    await app.dismissToast();
    const chooserPromise = app.page.waitForEvent('filechooser');
    await app.pressButton('Restore a backup');
    await checkState('progress-dialog');
    await (await chooserPromise).setFiles(backupPath);
    await app.getButton('Restore').waitFor();
    await checkState('restore-dialog');
    await app.pressButton('Cancel');
    await app.pressButton('Erase all data');
    await checkState('erase-dialog');
    await app.pressButton('Cancel');
    await app.pressButton(/^Away/);
    await app.pressButton('Add away days');
    await checkState('away-sheet');
    await app.pressButton('Save');
    await app.dismissToast();
    await checkState('away');
    await app.openTab('Home');
    await checkState('home-away');
  },
};
