const { expect } = require('@playwright/test');

const LONG_PRESS_MS = 700;
const SHORT_RECORDING_MS = 1200;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const pressButton = (page, name) => getButton(page, name).click();
const getTiles = (page) => page.getByRole('button', { name: /^Video, / });
const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

const openSheet = (page, label) => page.getByRole('button', { name: `${label}:` }).click();

async function selectPreset(page, label, presetName) {
  await openSheet(page, label);
  await page.getByRole('radio', { name: presetName, exact: true }).click();
}

/** From Off, the first step of the seconds stepper is the 5 s minimum. */
async function selectMinimumDuration(page) {
  await openSheet(page, 'Duration');
  await pressButton(page, 'More seconds');
  await pressButton(page, 'Done');
}

async function startRecording(page) {
  await selectPreset(page, 'Countdown', '0 s');
  await pressButton(page, 'I’m ready');
}

async function recordShortVideo(page) {
  await startRecording(page);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.waitForTimeout(SHORT_RECORDING_MS);
  await pressButton(page, 'Stop');
}

async function selectTiles(page, indexes) {
  await pressButton(page, 'Gallery');
  await getTiles(page).nth(indexes[0]).click({ delay: LONG_PRESS_MS });
  for (const index of indexes.slice(1)) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

async function openNewestVideo(page) {
  await pressButton(page, 'Gallery');
  await getTiles(page).first().click();
}

module.exports = {
  getButton,
  getTiles,
  openNewestVideo,
  openSheet,
  pressButton,
  recordShortVideo,
  selectMinimumDuration,
  selectPreset,
  selectTiles,
  startRecording,
  waitForText,
};
