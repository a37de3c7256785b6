const {expect, test} = require('./support/previewApp');

const openSheet = async app => {
  await app.openPreview();
  await app.pressButton('Start');
  await app.pressButton('Scooped earlier');
  await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
  // Hovering waits until the sheet has stopped moving.
  await app.getHeading('Scooped earlier').hover();
};

test('a tap on the backdrop closes a sheet', async ({app, page}) => {
  await openSheet(app);

  await page.mouse.click(195, 100);

  await expect(app.getHeading('Scooped earlier')).toBeHidden();
});

test('a downward swipe closes a sheet', async ({app, page}) => {
  await openSheet(app);

  await page.mouse.down();
  await page.mouse.move(195, 830, {steps: 12});
  await page.mouse.up();

  await expect(app.getHeading('Scooped earlier')).toBeHidden();
});

test('a sheet opens and saves with reduced motion', async ({app, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openSheet(app);

  await app.pressButton('Save');

  await expect(app.getButton('1 day fresh')).toBeVisible();
});

test('a double tap on Save logs one event', async ({app}) => {
  await openSheet(app);

  await app.getButton('Save').dblclick();
  await app.openTab('History');

  await expect(app.getButton(/^Box 1, Scooped/)).toHaveCount(1);
});

test('a field scrolled into view stays above Save in a short window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 375, height: 407});
  await app.openPreview();
  await app.loadSample('Typical');
  await app.openTab('Cats');
  await app.pressButton(/^Miso/);
  await app.pressButton('Add a vet visit');
  await app.getHeading('Vet visit').hover();
  const field = app.getByRole('textbox', 'Notes');

  await expect(async () => {
    await field.evaluate(element => element.scrollIntoView({block: 'nearest'}));
    const {y, height} = await field.boundingBox();
    expect(y + height).toBeLessThan(
      (await app.getButton('Save').boundingBox()).y,
    );
  }).toPass();
});
