import { test as base, expect } from '@playwright/test';

import { watchForeignRequests } from './foreign-requests';

/**
 * Playwright's `test`, failing also on any uncaught error or console error, in any tab, and on any
 * request to another origin.
 * A test that provokes an error on purpose names it: `test.use({ expectedError: /disk is full/ })`.
 */
export const test = base.extend<{ expectedError: RegExp | undefined; failOnErrors: void }>({
  expectedError: [undefined, { option: true }],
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
});

export { expect };
