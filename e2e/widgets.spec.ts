import { WIDGET_PALETTES } from '../src/core/widgets/widgetThemes';
import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

test('a chosen theme reaches the widgets and survives a restart', async ({ page }) => {
  await openApp(page, 'widgets');
  await getControl(page, 'Dawn', 'radio').click();
  const getPalette = () =>
    page.evaluate(() => previewServices.widgetUpdater.timeline?.[0].viewModels.NextPrayer.palette);
  await expect.poll(getPalette).toEqual(WIDGET_PALETTES.dawn);
  await restartApp(page, 'settings');
  await expect(getControl(page, 'Widgets, Dawn theme')).toBeVisible();
});

test('the preview moves on when a prayer begins', async ({ page }) => {
  await openApp(page, 'widgets');
  await expect(getControl(page, /^Next prayer: Asr 13:57, Then/, 'img')).toBeVisible();
  await page.evaluate(() => previewServices.clock.setNow('2027-01-11T13:57:00Z'));
  await expect(getControl(page, /^Next prayer: Maghrib 16:14, Then/, 'img')).toBeVisible();
});
