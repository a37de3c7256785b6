const STANDARD_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {viewport: {width: 320, height: 568}, insets: {top: 20}};

// The Foster sample has 14 boxes, 12 cats and names of up to 40 characters.
const DEVICES = {
  standard: {...STANDARD_PHONE, fontScale: 1, sample: 'Typical'},
  small: {...SMALL_PHONE, fontScale: 1, sample: 'Foster'},
  'standard-large-text': {...STANDARD_PHONE, fontScale: 2, sample: 'Typical'},
  'small-large-text': {...SMALL_PHONE, fontScale: 2, sample: 'Foster'},
};

// Longer than the ring fill, the slowest transition.
const TRANSITION_MS = 900;

const openOnDevice = async (app, {viewport, insets, fontScale}) => {
  const {page} = app;
  await page.setViewportSize(viewport);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await app.openPreview(`?fontScale=${fontScale}`);
};

const waitForTransitions = page => page.waitForTimeout(TRANSITION_MS);

module.exports = {DEVICES, openOnDevice, waitForTransitions};
