const which = require('which');

/** Uses the installed Chromium, so Playwright downloads no browser. */
module.exports = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};
