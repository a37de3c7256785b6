const {expect, test} = require('./support/previewApp');

test.beforeEach(({app}) => app.openPreview());

for (const sample of ['20 years', 'Foster']) {
  test(`History of "${sample}" mounts only the rows near the screen`, async ({
    app,
    page,
  }) => {
    await app.loadSample(sample);
    await app.openTab('History');
    await app.getHeading('Yesterday').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      expect(await app.getHeading('Friday 25 December').count()).toBe(1);
    }).toPass({intervals: [100]});

    expect(await app.getButton(/, Scooped, /).count()).toBeLessThan(140);
  });
}

test('a cat with 1,000 notes lists three of them', async ({app}) => {
  await app.loadSample('20 years');
  await app.openTab('Cats');

  await app.pressButton(/^Miso/);

  await expect(app.getButton('See all 1,000 health notes')).toBeVisible();
  await expect(app.getButton(/, (Appetite|Weight|Behaviour) · /)).toHaveCount(
    3,
  );
});
