const { expect, test } = require('@playwright/test');
const {
  getButton,
  getTiles,
  openNewestVideo,
  pressButton,
  selectMinimumDuration,
  selectPreset,
  startRecording,
  waitForText,
} = require('./actions');

const readVideoProperty = (page, name) =>
  page.locator('video[src]').evaluate((video, propertyName) => video[propertyName], name);

test('a new user records a clip that stops by itself at the chosen duration', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Allow: Camera');
  await pressButton(page, 'Allow: Microphone');
  await pressButton(page, 'Continue');
  await selectPreset(page, 'Countdown', '3 s');
  await selectMinimumDuration(page);

  await pressButton(page, 'I’m ready');
  await pressButton(page, 'View');

  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0);
  expect(await readVideoProperty(page, 'duration')).toBeCloseTo(5, 0);
});

test('a recorded clip is opened from the Gallery, played, sought and deleted', async ({ page }) => {
  await page.goto('/?permissions=granted');
  await selectMinimumDuration(page);
  await startRecording(page);
  await waitForText(page, 'Video saved');

  await openNewestVideo(page);
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeGreaterThan(0);
  await pressButton(page, 'Pause');
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.72, y: height / 2 } });
  await expect.poll(() => readVideoProperty(page, 'currentTime')).toBeCloseTo(3.7, 0);

  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await waitForText(page, 'No recordings yet');
});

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
