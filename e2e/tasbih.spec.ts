import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

const FAST_TAP_INTERVAL_MS = 1000 / 15;

function getCount(page: Page) {
  return page.getByTestId('tasbih-tap-area').getByText(/^\d+$/);
}

test('acceptance check 8: 33 taps give count 33 and one pulse, and reset returns to 0', async ({
  page,
}) => {
  await openApp(page, 'more');
  await getControl(page, /^Tasbih/).click();
  await expect(getControl(page, '33', 'radio')).toBeChecked();
  for (let index = 0; index < 33; index += 1) await page.getByTestId('tasbih-tap-area').tap();
  await expect(getCount(page)).toHaveText('33');
  expect(await page.evaluate(() => previewServices.hapticFeedback.pulses)).toHaveLength(1);
  await getControl(page, 'Reset').click();
  await expect(getCount(page)).toHaveText('0');
});

test('loses no tap at 15 a second, with a restart straight after the last', async ({ page }) => {
  await openApp(page, 'tasbih');
  await expect(getCount(page)).toHaveText('0');
  for (let index = 0; index < 45; index += 1) {
    await Promise.all([page.touchscreen.tap(195, 420), page.waitForTimeout(FAST_TAP_INTERVAL_MS)]);
  }
  await page.touchscreen.tap(195, 420);
  await restartApp(page, 'tasbih');
  await expect(getCount(page)).toHaveText('46');
});
