import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

// London under MWL on 2027-01-10, from an independent ephemeris.
const NOW = '2027-01-10T13:00:00Z';
const EXPECTED_TIMES = [
  'Fajr 06:01',
  'Sunrise 08:03',
  'Dhuhr 12:08',
  'Maghrib 16:13',
  'Isha 18:08',
];

test('acceptance check 1: refusing location and picking a city shows its six times', async ({
  page,
}) => {
  await openApp(page, '', { sample: 'none', now: NOW, position: 'DENIED' });
  await getControl(page, 'Use current location').click();
  await getControl(page, 'Search for a city', 'textbox').fill('london');
  await getControl(page, /^London, England/).click();
  await getControl(page, /^Moonsighting Committee/).click();
  await getControl(page, /^Muslim World League/, 'radio').click();
  await getControl(page, 'Close').click();
  await getControl(page, /^Standard/, 'radio').click();
  await getControl(page, 'Continue').click();
  await getControl(page, 'Not now').click();

  await expect(getControl(page, 'Location: London')).toBeVisible();
  for (const label of [...EXPECTED_TIMES, /^Asr 13:5[4-6]$/]) {
    await expect(page.getByLabel(label, { exact: true })).toBeInViewport();
  }
});

test('acceptance check 2: Hanafi moves Asr later and leaves the other times', async ({ page }) => {
  await openApp(page, 'settings', { now: NOW });
  await getControl(page, /^Asr method/).click();
  await getControl(page, /^Hanafi/, 'radio').click();
  await restartApp(page);

  for (const label of [...EXPECTED_TIMES, /^Asr 14:2[5-7]$/]) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
});

test('keeps a marked prayer after a restart', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'Mark Dhuhr as prayed').click();
  await restartApp(page);

  await expect(getControl(page, /^Dhuhr \d/, 'checkbox')).toBeChecked();
});

test('shows all six times without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '', { now: NOW });

  for (const label of EXPECTED_TIMES) {
    await expect(page.getByLabel(label, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});
