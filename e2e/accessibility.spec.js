const {AxeBuilder} = require('@axe-core/playwright');
const {EXPECTED_ERROR_PATTERN, SCENARIOS} = require('./scenarios');
const {
  DEVICES,
  openOnDevice,
  waitForTransitions,
} = require('./support/devices');
const {expect, test} = require('./support/previewApp');

const listSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
};

const listSmallTargets = page =>
  page
    .locator('#phone')
    .locator(
      'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({visible: true})
    .evaluateAll(elements =>
      elements
        .filter(
          element => Math.min(element.offsetWidth, element.offsetHeight) < 44,
        )
        .map(element => element.ariaLabel ?? element.textContent),
    );

test.use({expectedErrorPattern: EXPECTED_ERROR_PATTERN});

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`every state of "${scenarioName}" is accessible on a small phone`, async ({
    app,
    page,
  }) => {
    test.slow();
    await openOnDevice(app, DEVICES.small);

    await runScenario({
      app,
      sample: 'Typical',
      checkState: async stateName => {
        await waitForTransitions(page);
        expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
        expect.soft(await listSmallTargets(page), stateName).toEqual([]);
      },
    });
  });
}
