const { expect, test } = require('@playwright/test');
const { SCREEN_STATE_NAMES, showScreenState } = require('./screenStates');

const MIN_TARGET_SIZE = 48;

async function findSeriousViolations(page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

function findSmallTargets(page) {
  return page
    .locator('[role=button], [role=radio], [role=switch], [role=checkbox], [role=slider]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const stateName of SCREEN_STATE_NAMES) {
  test(`${stateName} is accessible on the smallest phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await showScreenState(page, stateName);

    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });
}
