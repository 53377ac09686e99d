const which = require('which');

const executablePath =
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM to its full path.');

const launchOptions = {
  executablePath,
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

module.exports = { launchOptions, PHONE };
