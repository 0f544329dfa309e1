const { expect, test } = require('@playwright/test');
const { getButton, getTiles, pressButton } = require('./actions');

test('the main button keeps its position from idle to recording', async ({ page }) => {
  await page.goto('/?permissions=granted&ads=banner');
  const idleBox = await getButton(page, 'I’m ready').boundingBox();

  await pressButton(page, 'I’m ready');

  expect(await getButton(page, 'Cancel').boundingBox()).toEqual(idleBox);
  expect(await getButton(page, 'Stop').boundingBox()).toEqual(idleBox);
});

test('the Gallery banner does not cover the last tile', async ({ page }) => {
  await page.goto('/?permissions=granted&recordingCount=15&ads=banner');
  await pressButton(page, 'Gallery');
  await expect(getTiles(page)).toHaveCount(15);

  await getTiles(page)
    .last()
    .evaluate((tile) => tile.scrollIntoView());

  const tileBox = await getTiles(page).last().boundingBox();
  const bannerBox = await page.getByText('Ad (dev stand-in)').last().boundingBox();
  expect(tileBox.y + tileBox.height).toBeLessThanOrEqual(bannerBox.y);
});

test('the Gallery keeps its scroll position across a rotation', async ({ page }) => {
  await page.goto('/?permissions=granted&recordingCount=300');
  await pressButton(page, 'Gallery');
  const grid = page.getByTestId('gallery grid');
  await grid.evaluate((element) => element.scrollBy(0, 3000));
  // The list reports its visible tiles in batches.
  await page.waitForTimeout(1000);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => grid.evaluate((element) => element.scrollTop)).toBeGreaterThan(1500);
});
