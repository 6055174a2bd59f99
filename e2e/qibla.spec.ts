import type { Page } from '@playwright/test';

import { expect, getControl, openApp, test } from './support/fixtures';

/** Returns the direction of the Kaaba marker from the dial's centre, clockwise from the top. */
async function getMarkerDegrees(page: Page) {
  const dial = (await page.getByTestId('compass-dial').boundingBox())!;
  const marker = (await page.getByTestId('kaaba-marker').boundingBox())!;
  const offsetX = marker.x + marker.width / 2 - dial.x - dial.width / 2;
  const offsetY = marker.y + marker.height / 2 - dial.y - dial.height / 2;
  return (Math.atan2(offsetX, -offsetY) * 180) / Math.PI;
}

test('acceptance check 3: the bearing from London is 119°', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'More', 'tab').click();
  await getControl(page, 'Qibla, 119° from north').click();
  await expect(page.getByText('119°', { exact: true })).toBeVisible();
});

for (const language of ['en', 'ar']) {
  test(`the marker follows the heading without mirroring in ${language}`, async ({ page }) => {
    // In New York the device faces the Qibla at a magnetic heading of 71°.
    await openApp(page, 'qibla', { language, city: 'newYork', heading: '11' });
    await expect.poll(() => getMarkerDegrees(page)).toBeCloseTo(60, 0);
    await page.evaluate(() => previewServices.headingSensor.setPose({ headingDegrees: 101 }));
    await expect.poll(() => getMarkerDegrees(page)).toBeCloseTo(-30, 0);
  });
}
