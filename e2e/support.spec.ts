import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

test('acceptance check 12: a cancelled purchase leaves supporter false and adds no theme', async ({
  page,
}) => {
  await openApp(page, 'support', { purchase: 'CANCELLED' });
  await getControl(page, 'Become a supporter').click();
  await expect(page.getByText('Cancelled. Nothing has changed.')).toBeVisible();
  await restartApp(page, 'settings');
  await expect(getControl(page, /^Support Bayn/)).toBeVisible();
  await getControl(page, /^Widgets/).click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('a purchase adds four themes and the thank-you mark', async ({ page }) => {
  await openApp(page, 'support');
  await getControl(page, 'Become a supporter').click();
  await getControl(page, 'Choose a widget theme').click();
  await expect(page.getByRole('radio')).toHaveCount(7);
  await restartApp(page, 'settings');
  await expect(getControl(page, 'Supporter, Thank you')).toBeVisible();
});
