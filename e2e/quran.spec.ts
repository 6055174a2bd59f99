import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

/** FlashList corrects its offset for up to 300 ms after a scroll. */
const SETTLE_DELAY_MS = 600;
/** The top padding of a row. */
const ROW_PADDING = 4;

/** Returns the distance from the top of the scrolling list to the top of the ayah's row. */
async function measureRowOffset(page: Page, reference: string) {
  const toggle = getControl(page, `Bookmark ${reference}`, 'checkbox');
  await toggle.waitFor();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const offset = await toggle.evaluate((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    return element.getBoundingClientRect().top - list.getBoundingClientRect().top;
  });
  return offset - ROW_PADDING;
}

async function expectAyahAtTop(page: Page, reference: string) {
  await expect.poll(async () => Math.abs(await measureRowOffset(page, reference))).toBeLessThan(2);
}

async function goToAyah(page: Page, ayah: string) {
  await getControl(page, 'Go to ayah').click();
  await page.getByRole('textbox', { name: 'Ayah number' }).fill(ayah);
  await getControl(page, 'Go').click();
}

test('acceptance check 7: a bookmark and the read mark at 2:255 survive a restart', async ({
  page,
}) => {
  await openApp(page, 'quran');
  await getControl(page, /Al-Baqarah/).click();
  await goToAyah(page, '255');
  await getControl(page, 'Bookmark 2:255', 'checkbox').click();
  await getControl(page, 'Mark read to here, 2:255').click();
  await expect(page.getByText('Marked read to 2:255')).toBeVisible();

  await restartApp(page, 'quran');
  await getControl(page, 'Bookmarks').click();
  await expect(getControl(page, /^Al-Baqarah 2:255/)).toBeVisible();
  await getControl(page, 'Back').click();
  await getControl(page, /^Continue reading/i).click();
  await expectAyahAtTop(page, '2:255');
});

for (const quranTextScale of ['80', '100', '180']) {
  for (const reference of ['2:2', '2:100', '2:282', '26:200']) {
    test(`opens exactly at ${reference} with the text at ${quranTextScale}%`, async ({ page }) => {
      await openApp(page, `quran/${reference.replace(':', '/')}`, {
        sample: 'week',
        quranTextScale,
      });
      await expectAyahAtTop(page, reference);
    });
  }
}

test('shows the last ayah of a surah when opened there', async ({ page }) => {
  await openApp(page, 'quran/26/227');
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(getControl(page, 'Bookmark 26:227', 'checkbox')).toBeInViewport({ ratio: 1 });
});

test('stays at the same ayah when the text size and translation change', async ({ page }) => {
  await openApp(page, 'quran/2/100');
  await expectAyahAtTop(page, '2:100');
  await getControl(page, 'Text and translation').click();
  await getControl(page, 'Increase Text size').click({ clickCount: 3 });
  await getControl(page, /^No translation/, 'radio').click();
  await getControl(page, 'Close').click();
  await expectAyahAtTop(page, '2:100');
});

test('returns to the same ayah after scrolling away from it', async ({ page }) => {
  await openApp(page, 'quran/2/100');
  await expectAyahAtTop(page, '2:100');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await expect(getControl(page, 'Bookmark 2:100', 'checkbox')).not.toBeInViewport();
  await goToAyah(page, '100');
  await expectAyahAtTop(page, '2:100');
});

test('scrolls to the last search result, and starts the next search at the top', async ({
  page,
}) => {
  await openApp(page, 'quran');
  const searchField = getControl(page, 'Search the Quran', 'textbox');
  await searchField.fill('Thamud');
  await getControl(page, /^Al-A.raf 7:73/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getControl(page, /^Ash-Shams 91:11/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });

  await searchField.fill('Moses');
  await expect(getControl(page, /^Al-Baqarah 2:51/)).toBeInViewport();
});

test('opens exactly at 2:282 with both the reader’s and the system’s largest text', async ({
  page,
}) => {
  await openApp(page, 'quran/2/282', { sample: 'week', quranTextScale: '180', fontScale: '2' });
  await expectAyahAtTop(page, '2:282');
});
