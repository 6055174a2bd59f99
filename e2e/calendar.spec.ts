import { expect, getControl, openApp, test } from './support/fixtures';

test('opens the planner at the date of an added amal', async ({ page }) => {
  await openApp(page, 'calendar');
  await getControl(page, /^First night of Ramadan/).click();
  await getControl(page, 'Add to planner, Pray Tarawih').click();
  await getControl(page, 'Added. Open planner, Pray Tarawih').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Pray Tarawih')).toBeVisible();
});

test('keeps the timetable headings in view at the end of the month', async ({ page }) => {
  await openApp(page, 'calendar');
  await getControl(page, 'Times', 'radio').click();
  await page.getByText('30 Sun').scrollIntoViewIfNeeded();
  await expect(page.getByText('Sunrise').filter({ visible: true }).last()).toBeInViewport();
});
