import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

function getEditor(page: Page) {
  return getControl(page, 'Your reflection', 'textbox');
}

test('keeps an entry after a reload in the middle of typing', async ({ page }) => {
  await openApp(page, 'journal');
  await getControl(page, 'New entry').click();
  // Typing never pauses. The last 20 characters take at least one second.
  await getEditor(page).pressSequentially('Today I noticed how quiet the street was', {
    delay: 50,
  });
  await page.reload();
  await expect(getEditor(page)).toHaveValue(/^Today I noticed how /);
  await restartApp(page, 'journal');
  await expect(getControl(page, /Today I noticed/)).toHaveCount(1);
});

test('discards text over the limit only after confirmation', async ({ page }) => {
  await openApp(page, 'journal');
  await getControl(page, 'New entry').click();
  await getEditor(page).fill('Within the limit');
  await getEditor(page).fill('a '.repeat(25_001));
  await expect(page.getByText('50,002 of 50,000')).toBeVisible();
  await getControl(page, 'Back').click();
  await getControl(page, 'Discard').click();
  await expect(getControl(page, /Within the limit/)).toBeVisible();
});

test('loads earlier months while scrolling through ten years', async ({ page }) => {
  await openApp(page, 'journal', { sample: 'decade' });
  await getControl(page, /The walk back/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByText('October 2026')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('keeps the lock after a reload', async ({ page }) => {
  await openApp(page, 'settings', { sample: 'week' });
  await getControl(page, /^Journal lock/, 'switch').click();
  await getControl(page, 'Turn on the lock').click();
  await expect(getControl(page, /^Journal lock/, 'switch')).toBeChecked();
  await restartApp(page, 'journal?authentication=CANCELLED');
  await expect(page.getByText('Your journal is locked')).toBeVisible();
  await expect(page.getByText('The walk back')).toHaveCount(0);
});
