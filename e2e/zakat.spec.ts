import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

async function fillForm(page: Page, amounts: Record<string, string>) {
  await openApp(page);
  await getControl(page, 'More', 'tab').click();
  await getControl(page, /^Zakat/).click();
  for (const [label, text] of Object.entries(amounts)) {
    await getControl(page, label, 'textbox').pressSequentially(text);
  }
}

test('acceptance check 9: cash 10,000, debts 2,000 and nisab 5,000 give 200', async ({ page }) => {
  await fillForm(page, { Cash: '10,000', 'Debts due': '2,000', Nisab: '5,000' });
  await expect(page.getByRole('status')).toHaveText('Estimated zakat200.00 GBP');
});

test('acceptance check 10: cash 3,000 and nisab 5,000 give 0, below nisab', async ({ page }) => {
  await fillForm(page, { Cash: '3,000', Nisab: '5,000' });
  await expect(page.getByRole('status')).toHaveText('Below nisab0.00 GBP');
});

test('a double tap saves one estimate, which is listed after a restart', async ({ page }) => {
  await fillForm(page, { Cash: '8000', Nisab: '5000' });
  await getControl(page, 'Save').dblclick();
  await restartApp(page, 'zakat');
  await getControl(page, 'Saved estimates').click();
  await expect(getControl(page, /^200.00 GBP/)).toHaveCount(1);
});

test('saving focuses the first invalid field, also after the form was cleared', async ({
  page,
}) => {
  await fillForm(page, { Cash: '8000', Nisab: '5000' });
  await getControl(page, 'Clear amounts').click();
  await getControl(page, 'Save').click();
  await expect(getControl(page, 'Nisab', 'textbox')).toBeFocused();
});
