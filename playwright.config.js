const { PHONE, launchOptions } = require('./e2e/support/browser');

module.exports = {
  testDir: 'e2e',
  globalSetup: './e2e/support/startServers.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // Only the offline check needs the service worker, which fetches every figure.
  use: {
    ...PHONE,
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
  },
};
