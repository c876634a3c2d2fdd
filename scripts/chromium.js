const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Asia/Tehran',
};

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

module.exports = { getLaunchOptions, PHONE_CONTEXT_OPTIONS };
