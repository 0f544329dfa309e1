const { expect, test } = require('@playwright/test');
const {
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
