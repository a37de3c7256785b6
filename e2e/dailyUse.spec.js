const {expect, test} = require('./support/previewApp');

const EMPTY_RING = 'Household freshness: Ready for a scoop, 0%';
const FULL_RING = 'Household freshness: Fresh, 100%';

test.beforeEach(async ({app}) => {
  await app.openPreview();
  await app.pressButton('Start');
});

test('a scoop after Welcome is still there after a reload', async ({app}) => {
  await expect(app.getByRole('img', EMPTY_RING)).toBeVisible();

  await app.pressButton('Scooped');
  await app.restartApp();

  await expect(app.getByRole('img', FULL_RING)).toBeVisible();
  await expect(app.getButton('1 day fresh')).toBeVisible();
});

test('a scoop animates the arc to a full gold circle', async ({app}) => {
  await app.pressButton('Scooped');

  const arc = app.getByRole('img', FULL_RING).getByTestId('ring-arc');
  await expect(arc).toHaveCSS('stroke-dashoffset', '0px');
  await expect(arc).toHaveCSS('stroke', 'rgb(232, 184, 74)');
});

test('Undo empties the ring again', async ({app}) => {
  await app.pressButton('Scooped');

  await app.pressButton('Undo');

  await expect(app.getByRole('img', EMPTY_RING)).toBeVisible();
  await expect(app.getButton('0 days fresh')).toBeVisible();
});

test('Scooped earlier adds last night to the streak', async ({app}) => {
  await app.setTime('2027-01-10T09:00:00Z');

  await app.pressButton('Scooped earlier');
  await app.chooseOption('Last night');
  await app.pressButton('Save');

  await expect(app.getButton('1 day fresh')).toBeVisible();
  await expect(app.getButton(/^Needs you most/)).toContainText(
    'Scooped 12 hours ago',
  );
});

test('away days keep the streak', async ({app}) => {
  await app.pressButton('Scooped');
  await app.openTab('Settings');
  await app.pressButton(/^Away/);
  await app.pressButton('Add away days');
  await app.pickValue(/^First day/, '2027-01-10');
  await app.pickValue(/^Last day/, '2027-01-12');
  await app.pressButton('Save');

  await app.setTime('2027-01-13T09:00:00Z');
  await app.pressButton('Scooped');

  await expect(app.getButton('2 days fresh')).toBeVisible();
});

test('the panel on a wide window opens a box from its prompt', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.openTab('Settings');
  await app.getByRole('switch', 'Evening reminder').click();
  await app.pressButton('+1 week');
  await app.pressButton('+1 week');

  await app.pressButton('Tap');

  await expect(app.getHeading('Box 1')).toBeVisible();
  await expect(app.getButton('Done')).toBeVisible();
});

test('Scooped takes no tap at the moment that Save uncovers it', async ({
  app,
}) => {
  await app.pressButton('Add a box');
  await app.fillField('Name', 'Porch');

  const tapTargetLabel = await app.getButton('Save').evaluate(async button => {
    const {x, y, width, height} = button.getBoundingClientRect();
    button.click();
    while (button.isConnected) {
      await new Promise(requestAnimationFrame);
    }
    return document
      .elementFromPoint(x + width / 2, y + height / 2)
      .closest('button')?.ariaLabel;
  });

  expect(tapTargetLabel).toBeUndefined();
});
