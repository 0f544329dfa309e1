const { test } = require('@playwright/test');
const { SCREEN_STATE_NAMES, showScreenState } = require('./screenStates');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}x${viewport.height}`;
  for (const stateName of SCREEN_STATE_NAMES) {
    test(`${sizeName} ${stateName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await showScreenState(page, stateName);
      await page.screenshot({ path: `screenshots/${sizeName}/${stateName}.png` });
    });
  }
}
