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

test('opens the timetable at today, and the next month at its first day', async ({ page }) => {
  await openApp(page, 'calendar', { now: '2027-02-03T12:00:00Z' });
  await getControl(page, 'Times', 'radio').click();
  await expect(page.getByText('26 Wed')).toBeInViewport();
  await getControl(page, 'Next month').click();
  await expect(page.getByText('1 Mon', { exact: true })).toBeInViewport();
});
