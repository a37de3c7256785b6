const {test: baseTest, expect} = require('@playwright/test');

// A Saturday evening in Europe/London, before the 19:00 reminder.
const START_TIME = '2027-01-09T18:30:00Z';

const createPreviewApp = page => {
  const callControl = (name, ...args) =>
    page.evaluate(
      ([controlName, controlArgs]) =>
        window.sandglowPreview[controlName](...controlArgs),
      [name, args],
    );

  const getByRole = (role, name) =>
    page.getByRole(role, {name, exact: true}).filter({visible: true});
  const getButton = name => getByRole('button', name);
  const pressButton = name => getButton(name).first().click();
  const fillField = (label, text) => getByRole('textbox', label).fill(text);
  const openTab = name => getByRole('tab', name).click();

  const eraseAllData = async () => {
    await openTab('Settings');
    await pressButton('Erase all data');
    await fillField('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');
    await getButton('Start').waitFor();
  };

  const pickValue = async (fieldName, value) => {
    await pressButton(fieldName);
    await fillField(/^Choose a/, value);
    await pressButton('Done');
  };

  const chooseFile = async (buttonName, file) => {
    const chooserPromise = page.waitForEvent('filechooser');
    await pressButton(buttonName);
    await (await chooserPromise).setFiles(file);
  };

  const downloadFile = async buttonName => {
    const downloadPromise = page.waitForEvent('download');
    await pressButton(buttonName);
    return (await downloadPromise).path();
  };

  const waitUntilStarted = () =>
    page.waitForFunction(
      () =>
        (window.sandglowPreview?.store.getState().session.storageStatus ??
          'loading') !== 'loading',
    );

  return {
    page,
    getByRole,
    getButton,
    pressButton,
    pickValue,
    chooseFile,
    downloadFile,
    getHeading: name => getByRole('heading', name),
    fillField,
    eraseAllData,
    chooseOption: name => getByRole('radio', name).first().click(),
    openTab,
    dismissToast: () =>
      page.evaluate(() =>
        window.sandglowPreview.store.dispatch({
          type: 'feedback/toastDismissed',
        }),
      ),
    loadSample: name => callControl('loadSample', name),
    setTime: instant => callControl('setTime', instant),
    setPermission: (name, status) => callControl('setPermission', name, status),
    openPreview: async (query = '') => {
      await page.goto(`/${query}`);
      await waitUntilStarted();
      await callControl('setTime', START_TIME);
    },
    restartApp: async () => {
      // IndexedDB runs this read after every write that the app has started.
      await page.evaluate(() =>
        window.sandglowPreview.services.keyValueStore.getAllKeys(),
      );
      await page.reload();
      await waitUntilStarted();
    },
  };
};

// A test fails on any console error that it does not list as expected.
const test = baseTest.extend({
  expectedErrorPattern: [null, {option: true}],
  app: async ({page, expectedErrorPattern}, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provideFixture(createPreviewApp(page));
    expect(errors.filter(text => !expectedErrorPattern?.test(text))).toEqual(
      [],
    );
  },
});

module.exports = {expect, test};
