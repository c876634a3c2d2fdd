const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`,
    );
  }
  return { executablePath };
}

/** Returns Playwright's `use` options for a phone-sized page. */
const createBrowserOptions = (baseURL) => ({
  baseURL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Asia/Tehran',
  launchOptions: getLaunchOptions(),
});

/** Returns a Playwright `webServer` entry that serves `directory` on localhost. */
const createStaticServer = (directory, port) => ({
  command: `npx sirv ${directory} --dev --quiet --host 127.0.0.1 --port ${port}`,
  port,
});

const getServerUrl = ({ port }) => `http://127.0.0.1:${port}`;

module.exports = { createBrowserOptions, createStaticServer, getLaunchOptions, getServerUrl };
