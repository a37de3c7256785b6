const overwriteRootValue = (page, json) =>
  page.evaluate(
    value =>
      window.sandglowPreview.services.keyValueStore.setItem('root', value),
    json,
  );

const rejectWrites = page =>
  page.evaluate(() => {
    window.sandglowPreview.services.keyValueStore.setMany = () =>
      Promise.reject(new Error('Database or disk is full'));
  });

const breakDateTimePicker = page =>
  page.evaluate(() => {
    window.sandglowPreview.services.DateTimePicker = () => {
      throw new Error('Simulated render error');
    };
  });

const setLoadingStatus = page =>
  page.evaluate(() =>
    window.sandglowPreview.store.dispatch({
      type: 'session/storageStatusChanged',
      payload: 'loading',
    }),
  );

module.exports = {
  failures: async ({app, checkState}) => {
    await app.pressButton('Start');
    await breakDateTimePicker(app.page);
    await app.openTab('Settings');
    await app.pressButton(/^Reminder time/);
    await checkState('render-error');
    await app.pressButton('Back to Home');
    await rejectWrites(app.page);
    await app.pressButton('Scooped');
    await checkState('save-failed');
    await overwriteRootValue(app.page, '{"schemaVersion":2}');
    await app.restartApp();
    await checkState('recovery-newer-version');
    await overwriteRootValue(app.page, '{');
    await app.restartApp();
    await app.pressButton('Try again');
    await checkState('recovery');
    await app.chooseFile('Restore a backup', {
      name: 'recipes.json',
      mimeType: 'application/json',
      buffer: Buffer.from('{"recipes": []}'),
    });
    await app.getButton('OK').waitFor();
    await checkState('restore-rejected-dialog');
    await app.pressButton('OK');
    await setLoadingStatus(app.page);
    await checkState('slow-read');
  },
};
