// Writes screenshots/<device>/<state>.png for every state of every scenario.
const {EXPECTED_ERROR_PATTERN, SCENARIOS} = require('./scenarios');
const {
  DEVICES,
  openOnDevice,
  waitForTransitions,
} = require('./support/devices');
const {test} = require('./support/previewApp');

const END_OFFSET = 5000;

// Resolves to whether any visible content moved.
const scrollContent = (page, offset) =>
  page.evaluate(top => {
    const scrollViews = [...document.querySelectorAll('#phone div')].filter(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    );
    scrollViews.forEach(element => {
      element.scrollTop = top;
    });
    return scrollViews.length > 0;
  }, offset);

test.use({deviceScaleFactor: 2, expectedErrorPattern: EXPECTED_ERROR_PATTERN});

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    test(`${deviceName}: ${scenarioName}`, async ({app, page}) => {
      await openOnDevice(app, device);
      await runScenario({
        app,
        sample: device.sample,
        checkState: async stateName => {
          await waitForTransitions(page);
          const basePath = `screenshots/${deviceName}/${stateName}`;
          await page.screenshot({path: `${basePath}.png`});
          if (await scrollContent(page, END_OFFSET)) {
            await page.screenshot({path: `${basePath}-end.png`});
            await scrollContent(page, 0);
          }
        },
      });
    });
  }
}
