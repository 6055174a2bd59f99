import type { Page } from '@playwright/test';

import { listAdhkar } from '../src/data/content/adhkar/listAdhkar';
import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

/** The header ends at about 135. */
const MAX_CARD_TOP = 160;
const SHOW_EARLIER_HEIGHT = 44;

async function expectCardAtTop(page: Page, dhikrId: string, offset = 0) {
  await expect(async () => {
    const box = await page.getByTestId(`dhikr-${dhikrId}`).boundingBox();
    expect(box?.y).toBeGreaterThan(120 + offset);
    expect(box?.y).toBeLessThan(MAX_CARD_TOP + offset);
  }).toPass({ timeout: 15_000 });
}

test('finishing each dhikr brings the next to the top, with one light pulse', async ({ page }) => {
  const adhkar = listAdhkar('EVENING').slice(0, 10);
  await openApp(page, 'adhkar', { now: '2027-01-11T15:30:00Z' });
  await page.getByTestId('dhikr-openingPraise').waitFor();
  for (const [index, { id, repeat }] of adhkar.entries()) {
    if (index > 0) await expectCardAtTop(page, id);
    await page.waitForTimeout(300);
    for (let count = 0; count < repeat; count += 1) await page.touchscreen.tap(195, 260);
  }
  await expect(page.getByText('10 of 24 said')).toBeVisible();
  expect(await page.evaluate(() => previewServices.hapticFeedback.pulses)).toEqual(
    adhkar.map(() => 'light'),
  );
});

test('reopens at the first unfinished dhikr, with its count', async ({ page }) => {
  await openApp(page, 'adhkar', { sample: 'week', adhkarFinished: '15' });
  await page.getByTestId('dhikr-contentment').tap();
  await restartApp(page, 'adhkar');
  await expectCardAtTop(page, 'contentment', SHOW_EARLIER_HEIGHT);
  await expect(page.getByTestId('dhikr-contentment')).toContainText('1 of 3');
});

test('opens at the first unfinished dhikr with the text at 200%', async ({ page }) => {
  await openApp(page, 'adhkar', { sample: 'week', adhkarFinished: '5', fontScale: '2' });
  await expect(page.getByTestId('dhikr-dominion').getByText('Once')).toBeInViewport();
});

test('brings the next dhikr to the top in a reopened list', async ({ page }) => {
  await openApp(page, 'adhkar', { sample: 'week', adhkarFinished: '5' });
  await page.getByTestId('dhikr-dominion').getByText('Once').tap();
  await expectCardAtTop(page, 'lifeAndDeath');
});

test('leads from the end of the list to a skipped dhikr', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, 'adhkar', { sample: 'week', adhkarFinished: '24' });
  const skippedButton = getControl(page, 'Go to the first one not yet said');
  await page.getByTestId('dhikr-salawat').waitFor();
  await expect(skippedButton).toHaveCount(0);
  await page.getByTestId('dhikr-salawat').click({ clickCount: 10 });
  await skippedButton.click();
  await expect(page.getByTestId('dhikr-repentance').getByText('100 times')).toBeInViewport();
  await expect(page.getByText('25 of 26 said')).toBeVisible();
});
