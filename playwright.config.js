const { defineConfig } = require('@playwright/test');
const { createBrowserOptions, createStaticServer, getServerUrl } = require('./scripts/chromium');

const previewServer = createStaticServer('dev/dist', 4173);
const devServer = { command: 'npm run dev -- --port 4176', port: 4176, env: { BROWSER: 'none' } };

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'dot',
  use: createBrowserOptions(getServerUrl(previewServer)),
  metadata: { devServerUrl: `http://localhost:${devServer.port}` },
  webServer: [previewServer, devServer],
  projects: [
    { name: 'preview', testMatch: 'preview/*.spec.js' },
    { name: 'bundles', testMatch: 'bundles.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
  ],
});
