const { defineConfig } = require('@playwright/test');
const { getLaunchOptions, PHONE_CONTEXT_OPTIONS } = require('./scripts/chromium');

const PORT = 4173;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'dot',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
  projects: [
    { name: 'preview', testMatch: 'preview/*.spec.js' },
    { name: 'bundles', testMatch: 'bundles.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
  ],
});
