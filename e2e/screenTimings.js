// Prints the time from a tap to the frame that shows its result, on the release
// bundle. It is a benchmark and asserts no time.
const {test} = require('./support/previewApp');

const SAMPLES = ['Typical', '20 years', 'Foster'];
const RUN_COUNT = 5;
const IDLE_MS = 1000;

// [name, start of the tapped control's label, text that appears or disappears]
const STEPS = [
  ['Scoop', 'Scooped', 'Lovely.'],
  ['Undo', 'Undo', 'Undone.'],
  ['Box detail', 'Needs you most', 'Scoop this box'],
  ['History', 'History', 'Fresh day'],
  [null, 'All types', 'Filter by type'],
  ['History, filtered to visits', 'Vet visits', 'Vet visit · '],
  ['Calendar', 'Calendar', 'fresh days'],
  ['Cats', 'Cats', 'Follow-up'],
  ['Cat detail', 'Miso', 'Health notes'],
  ['Health note sheet', 'Add a health note', 'Other'],
  [null, 'Close', 'Other'],
  ['Vet summary', 'Vet summary', 'Since last visit'],
];

// Runs in the page.
const measureTap = async ([label, changedText]) => {
  const getLabel = element => element.ariaLabel ?? element.textContent;
  const controls = [
    ...document.querySelectorAll('button, [role=tab], [role=radio]'),
  ].filter(element => !element.closest('[aria-hidden="true"]'));
  const control =
    controls.find(element => getLabel(element) === label) ??
    controls.find(element => getLabel(element).startsWith(label));
  const hasText = () => document.body.textContent.includes(changedText);
  const hadText = hasText();

  const startTime = performance.now();
  control.click();
  do {
    await new Promise(requestAnimationFrame);
  } while (hasText() === hadText);
  await new Promise(resolve => setTimeout(resolve));
  return performance.now() - startTime;
};

const calculateMedian = values =>
  values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)];

test('screen timings', async ({app, page}) => {
  test.setTimeout(0);
  await page.route(/index\.bundle/, route =>
    route.continue({url: `${route.request().url()}&dev=false`}),
  );
  await app.openPreview();

  const table = {};
  for (const sample of SAMPLES) {
    const durationsByStep = STEPS.map(() => []);
    for (let run = 0; run < RUN_COUNT; run += 1) {
      await app.loadSample(sample);
      await app.restartApp();
      await app.getButton('Scooped').waitFor();
      for (const [index, [, ...step]] of STEPS.entries()) {
        await page.waitForTimeout(IDLE_MS);
        durationsByStep[index].push(await page.evaluate(measureTap, step));
      }
    }
    STEPS.forEach(([name], index) => {
      if (name) {
        table[name] ??= {};
        table[name][sample] = Math.round(
          calculateMedian(durationsByStep[index]),
        );
      }
    });
  }
  console.table(table);
});
