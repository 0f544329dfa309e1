const { defineConfig } = require('@playwright/test');
const launchOptions = require('./e2e/launchOptions');

const PORT = 4173;

module.exports = defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions,
  },
  projects: [
    { name: 'tests', testMatch: '*.test.js' },
    { name: 'screenshots', testMatch: 'screenshots.js', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testMatch: 'benchmark.js', timeout: 600_000, workers: 1 },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
