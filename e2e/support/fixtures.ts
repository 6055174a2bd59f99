import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PreviewParameters } from '../../dev/PreviewParameters';
import { DEFAULT_NOW } from '../../test/createTestServices';

export { expect };

/** Fails a test on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ assertNoPageErrors: void }>({
  assertNoPageErrors: [
    async ({ page, baseURL }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
      );
      page.on('request', (request) => {
        const url = request.url();
        if (/^(http|ws)/.test(url) && !url.startsWith(`${baseURL}/`))
          errors.push(`request to ${url}`);
      });
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/**
 * Opens a deep link's `path`. By default onboarding is complete, the city is London and there are
 * no records. `sample: 'none'` is a fresh install.
 */
export async function openApp(page: Page, path = '', parameters: PreviewParameters = {}) {
  const query = new URLSearchParams({ now: DEFAULT_NOW, sample: 'empty', ...parameters });
  await page.goto(`/${path}${path.includes('?') ? '&' : '?'}${query}`);
}

/** Loads the app again on the same storage and parameters. */
export async function restartApp(page: Page, path = '') {
  await page.goto(`/${path}`);
}

/** A string `name` must equal the whole accessible name. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true });
}
