import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

function setNow(page: Page, dateTime: string) {
  return page.evaluate((now) => previewServices.clock.setNow(now), dateTime);
}

async function chooseCity(page: Page, query: string, rowName: RegExp) {
  await getControl(page, 'Search for a city', 'textbox').fill(query);
  await getControl(page, rowName).click();
}

test('a new user finds the city, a marked prayer and a task again after a restart', async ({
  page,
}) => {
  await openApp(page, '', { sample: 'none' });
  await getControl(page, 'Choose a city').click();
  await chooseCity(page, 'birmingham', /^Birmingham, England/);
  await getControl(page, 'Continue').click();
  await getControl(page, 'Not now').click();
  await getControl(page, 'Mark Dhuhr as prayed').click();
  await getControl(page, /^Add task/)
    .first()
    .click();
  await page.getByRole('textbox').first().fill('Call the library');
  await getControl(page, 'Save').click();
  await expect(page.getByText('Call the library')).toBeVisible();

  await restartApp(page);

  await expect(getControl(page, 'Location: Birmingham')).toBeVisible();
  await expect(getControl(page, 'Dhuhr prayed')).toBeVisible();
  await expect(page.getByText('Call the library')).toBeVisible();
});

test("a traveller from New York gets Makkah's times and reminders", async ({ page }) => {
  await openApp(page, '', {
    city: 'newYork',
    timezone: 'America/New_York',
    now: '2027-02-14T17:00:00Z',
  });
  await getControl(page, 'Location: New York City').waitFor();
  await setNow(page, '2027-02-15T08:00:00Z');
  await page.evaluate(() =>
    previewServices.deviceLocale.setPreferences({ timezone: 'Asia/Riyadh' }),
  );

  await getControl(page, 'Update location').click();
  await chooseCity(page, 'makkah', /^Makkah,/);
  await getControl(page, 'Use the local method').click();

  await expect(getControl(page, /Saudi Arabia$/)).toBeVisible();
  await expect(getControl(page, 'Dhuhr 12:35', 'checkbox')).toBeVisible();
  await expect(getControl(page, 'Update location')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => previewServices.scheduler.listPending()))
    .toContainEqual(
      expect.objectContaining({
        prayer: 'DHUHR',
        triggerTimestampMs: Date.parse('2027-02-15T09:35:00Z'),
      }),
    );
});

test('Today, More and the reminders follow a June week in London without a restart', async ({
  page,
}) => {
  await openApp(page, '', {
    now: '2027-06-16T12:00:00+01:00',
    settings: '{"method":"MOONSIGHTING_COMMITTEE"}',
  });
  await getControl(page, 'Location: London').waitFor();

  for (let day = 17; day <= 23; day += 1) {
    // 17 June 2027 is 12 Muharram 1449.
    const hijriDate = `${day - 5} Muharram 1449`;
    await setNow(page, `2027-06-${day}T00:20:00+01:00`);
    await expect(page.getByText(`${day} June 2027 · ${hijriDate}`)).toBeVisible();
    await getControl(page, 'Mark Isha as prayed').click();
    await expect(getControl(page, 'Isha prayed')).toBeVisible();
    // The mark belongs to the previous date, so none of the new date's times has one.
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    await expect
      .poll(() => page.evaluate(async () => (await previewServices.scheduler.listPending()).length))
      .toBe(7 * 5);

    await getControl(page, 'More', 'tab').click();
    await expect(getControl(page, `Hijri calendar, ${hijriDate}`)).toBeVisible();
    await getControl(page, 'Today', 'tab').click();
  }
});
