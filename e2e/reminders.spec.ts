import { fireReminder } from './support/fireReminder';
import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

test('acceptance check 4: the full-screen alarm appears at Dhuhr with no audio', async ({
  page,
}) => {
  await openApp(page, 'settings', { now: '2027-01-11T11:00:00Z' });
  await getControl(page, /^Prayer reminders,/).click();
  await getControl(page, /^Dhuhr,/).click();
  await getControl(page, /^Adhan,/, 'radio').click();
  await getControl(page, 'Done').click();
  await getControl(page, /^Adhan silent mode/, 'switch').click();

  await fireReminder(page, '2027-01-11/DHUHR/ADHAN');
  const alarm = getControl(page, 'Time for Dhuhr', 'dialog');
  await expect(alarm).toContainText('12:08');
  await expect(alarm).toContainText('Silent');
  expect(await alarm.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  expect(await page.evaluate(() => previewServices.audioPlayer.playedSources)).toEqual([]);
  await getControl(page, 'Stop').click();
  await expect(alarm).toBeHidden();
});

test('a snoozed alarm returns after five minutes', async ({ page }) => {
  await openApp(page, '', { sample: 'week', reminders: 'mixed', now: '2027-01-11T16:00:00Z' });
  await fireReminder(page, '2027-01-11/MAGHRIB/ADHAN');
  await getControl(page, 'Snooze 5 min').click();
  const alarm = getControl(page, 'Time for Maghrib', 'dialog');
  await expect(alarm).toBeHidden();
  await page.evaluate(() => previewServices.clock.setNow('2027-01-11T16:19:00Z'));
  await expect(alarm).toContainText('16:14');
});

test('a recording is still in use after a restart', async ({ page }) => {
  await openApp(page, 'reminders');
  await getControl(page, /^Sound for Fajr,/).click();
  await getControl(page, 'Choose a recording').click();
  await expect(getControl(page, 'Remove recording')).toBeVisible();
  await restartApp(page, 'reminders');
  await expect(getControl(page, 'Sound for Fajr, Makkah Adhan.mp3')).toBeVisible();
  await expect(getControl(page, 'Sound, Chime')).toBeVisible();
});
