// Renders the launcher icons in assets/icons: a viewfinder around a figure with a red head.
const { chromium } = require('@playwright/test');
const launchOptions = require('../e2e/launchOptions');

const SIZE_PX = 1024;
const FULL_COLOR = { frame: '#2F8CFF', body: '#FFFFFF', head: '#FF3B3B' };
const MONOCHROME = { frame: '#FFFFFF', body: '#FFFFFF', head: '#FFFFFF' };

/** Adaptive layers use the 108 dp canvas and stay inside its 66 dp safe zone. */
const ICONS = {
  icon: { palette: FULL_COLOR, viewBox: '16 16 76 76', background: '#010914' },
  foreground: { palette: FULL_COLOR, viewBox: '0 0 108 108', background: 'transparent' },
  monochrome: { palette: MONOCHROME, viewBox: '0 0 108 108', background: 'transparent' },
};

const createMarkup = ({ palette, viewBox, background }) => `
  <body style="margin: 0; background: ${background}">
    <svg viewBox="${viewBox}" fill="none" stroke-width="4.5" stroke-linecap="round" display="block">
      <path stroke="${palette.frame}"
        d="M32 43 V39 Q32 32 39 32 H43 M65 32 H69 Q76 32 76 39 V43
           M76 65 V69 Q76 76 69 76 H65 M43 76 H39 Q32 76 32 69 V65" />
      <circle cx="54" cy="47" r="7.5" fill="${palette.head}" />
      <path d="M41.5 67 A12.5 10 0 0 1 66.5 67 Q66.5 69 64.5 69 H43.5 Q41.5 69 41.5 67"
        fill="${palette.body}" />
    </svg>
  </body>`;

async function generateIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setContent(createMarkup(icon));
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
