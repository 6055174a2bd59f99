import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

test('acceptance check 6: the weekly bar reads 3/7 and no streak is shown', async ({ page }) => {
  await openApp(page, 'habits', { now: '2027-01-14T12:00:00Z' });
  await getControl(page, 'Add a habit').click();
  await getControl(page, 'Name', 'textbox').fill('Water');
  await getControl(page, 'Count', 'radio').click();
  await getControl(page, 'Daily target', 'textbox').fill('8');
  await getControl(page, 'Save').click();
  for (const day of ['Monday 11', 'Tuesday 12', 'Wednesday 13']) {
    await getControl(page, `${day} January 2027`, 'radio').click();
    await getControl(page, 'Increase Water').click({ clickCount: 8 });
    await expect(page.getByText('8 of 8')).toBeVisible();
  }

  await restartApp(page, 'habits');
  await getControl(page, 'Reflect').click();
  await expect(getControl(page, 'Weekly reflection', 'heading')).toBeVisible();
  const bar = getControl(page, 'Water, 3/7 days', 'img');
  await expect(bar).toContainText('3/7');
  const [trackWidth = 0, fillWidth = 0] = await bar
    .locator('rect')
    .evaluateAll((rects) => rects.map((rect) => rect.getBoundingClientRect().width));
  expect(fillWidth / trackWidth).toBeCloseTo(3 / 7);
  await expect(page.getByText(/streak/i)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/streak/i);
});

test('a reflection is visible after a restart in another locale', async ({ page }) => {
  await openApp(page, 'reflection');
  await getControl(page, /^Your reflection/).click();
  await page.getByRole('textbox').fill('Quieter mornings');
  await getControl(page, 'Save').click();
  await expect(getControl(page, 'Your reflection, Quieter mornings')).toBeVisible();

  await restartApp(page, 'reflection?firstWeekday=7');
  await expect(getControl(page, 'Your reflection, Quieter mornings')).toBeVisible();
});

test('a pause lasts through a restart until Resume', async ({ page }) => {
  await openApp(page, 'habits');
  await getControl(page, 'Pause').click();
  await getControl(page, 'Start pause').click();
  await expect(getControl(page, 'Resume')).toBeVisible();

  await restartApp(page);
  await getControl(page, 'Resume').click();
  await expect(getControl(page, 'Mark Dhuhr as prayed')).toBeVisible();
});

test('a form scrolls to an error that is below its edge', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(page, 'habits');
  await getControl(page, 'Pause').click();
  for (const toggle of await page.getByRole('switch').all()) await toggle.click();
  await page.getByRole('dialog').getByText(/./).nth(2).scrollIntoViewIfNeeded();
  await getControl(page, 'Start pause').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
