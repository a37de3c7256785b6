// Writes screenshots/<device>/<state>.png for every state of every scenario.
const {EXPECTED_ERROR_PATTERN, SCENARIOS} = require('./scenarios');
const {
  DEVICES,
  openOnDevice,
  waitForTransitions,
} = require('./support/devices');
const {test} = require('./support/previewApp');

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
          await page.screenshot({
            path: `screenshots/${deviceName}/${stateName}.png`,
          });
        },
      });
    });
  }
}
