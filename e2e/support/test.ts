import { test as base, chromium, expect, type BrowserContext } from '@playwright/test';
import { watchForeignRequests } from './foreign-requests';
import { promiseToKeepStorage } from './storage';

interface Fixtures {
  expectedError: RegExp | undefined;
  failOnErrors: void;
  /**
   * Chromium does not promise to keep a test's storage, so the app would download a backup whenever a test moves
   * the clock. It is told that the storage is kept, unless a test sets this.
   */
  clearableStorage: boolean;
  /** A browser of its own, whose files are on disk. Those of a test's usual browser are in memory. */
  openProfile(): Promise<BrowserContext>;
}

/**
 * Playwright's `test`, failing also on any uncaught error or console error, in any tab, and on any
 * request to another origin.
 * A test that provokes an error on purpose names it: `test.use({ expectedError: /disk is full/ })`.
 */
export const test = base.extend<Fixtures>({
  expectedError: [undefined, { option: true }],
  clearableStorage: [false, { option: true }],
  async context({ context, clearableStorage }, runTest) {
    if (!clearableStorage) await context.addInitScript(promiseToKeepStorage);
    await runTest(context);
  },
  failOnErrors: [
    async ({ context, baseURL, expectedError }, runTest) => {
      const foreign = watchForeignRequests(context, baseURL!);
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await runTest();
      expect(foreign, 'requests to another origin').toEqual([]);
      expect(
        errors.filter((error) => !expectedError?.test(error)),
        'errors in the page',
      ).toEqual([]);
    },
    { auto: true },
  ],
  async openProfile({ launchOptions, viewport, serviceWorkers, baseURL }, runTest, info) {
    const foreign: string[][] = [];
    await runTest(async () => {
      const options = { ...launchOptions, viewport, serviceWorkers, baseURL };
      const context = await chromium.launchPersistentContext(info.outputPath('profile'), options);
      await context.addInitScript(promiseToKeepStorage);
      foreign.push(watchForeignRequests(context, baseURL!));
      return context;
    });
    expect(foreign.flat(), 'requests to another origin').toEqual([]);
  },
});

export { expect };
