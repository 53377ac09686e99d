import { test as base, chromium, expect } from '@playwright/test';
import { launchOptions, PHONE } from './browser';
import { candidateOn } from './candidate';

/** A browser of its own on a profile that outlives it, for tests that kill it. */
async function launchOn(profile) {
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions, ...PHONE });
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  const closed = new Promise(resolve => context.on('close', resolve));
  return {
    ...candidateOn(context.pages()[0]),
    /** The whole process group goes, so no worker lives on to finish a write. */
    async kill() {
      process.kill(-id, 'SIGKILL');
      await closed;
    },
  };
}

export const test = base.extend({
  /** Fails the test on any console error, and on any request that leaves the app's origin. */
  async app({ page }, provide) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' && faults.push(`${message.text()} ${message.location().url}`),
    );
    page.on(
      'request',
      request => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && faults.push(request.url()),
    );
    let provoked;
    await provide({ ...candidateOn(page), allowErrors: pattern => (provoked = pattern) });
    expect(faults.filter(fault => !provoked?.test(fault))).toEqual([]);
  },
  async launch({ browserName }, provide, testInfo) {
    await provide(() => launchOn(testInfo.outputPath(browserName)));
  },
});

export { expect };
export { choiceOf, paper } from './candidate';
