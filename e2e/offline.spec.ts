import { OFFLINE_STEPS } from '../test/offlineSteps';
import { expect, getControl, openApp, test } from './support/fixtures';

test('acceptance check 11: every tab and More screen works with the network off', async ({
  page,
  context,
}) => {
  await openApp(page, '', { sample: 'week' });
  await page.getByRole('timer').waitFor();
  await page.waitForLoadState('networkidle');
  // The browser requests the tab's icon on each change of the URL, unless the icon is inline.
  await page.evaluate(() =>
    document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'),
  );
  await context.setOffline(true);

  for (const step of OFFLINE_STEPS) {
    if ('press' in step) await getControl(page, step.press, step.role).first().click();
    else if ('field' in step) await getControl(page, step.field, 'textbox').fill(step.enter);
    else {
      const matches = page.getByText(step.expectText, { exact: true }).filter({ visible: true });
      await expect(matches.first()).toBeVisible();
    }
  }
});
