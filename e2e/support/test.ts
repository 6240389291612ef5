import { test as baseTest, expect } from '@playwright/test';

/** Saturday 9 January 2027, 10:00 in New York. The page's clock runs on from here. */
const START_TIME = new Date('2027-01-09T15:00:00Z');

/** Every test fails on a console error and on a request that leaves the app's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL)
        violations.push(`External request: ${request.url()}`);
    });
    await page.clock.install({ time: START_TIME });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
