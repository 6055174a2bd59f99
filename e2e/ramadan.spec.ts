import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

test('keeps a logged day and the makeup count after a restart', async ({ page }) => {
  await openApp(page, 'ramadan', { now: '2027-02-19T13:00:00Z' });
  await getControl(page, 'Fasting log', 'radio').click();
  await getControl(page, /^Day 5,/).click();
  await getControl(page, /^Not fasted, to make up/, 'radio').click();
  await restartApp(page, 'ramadan');
  await expect(page.getByText('1 day to make up')).toBeVisible();
  await getControl(page, 'Fasting log', 'radio').click();
  await expect(getControl(page, /^Day 5,.*Not fasted, to make up/)).toBeVisible();
});
