import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

async function exportFile(page: Page) {
  const download = page.waitForEvent('download');
  await getControl(page, 'Export a backup').click();
  return readFile(await (await download).path());
}

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getControl(page, /^Import a backup/).click();
  await (await chooser).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer });
}

test('an exported file restores the same data after an erase and a restart', async ({ page }) => {
  await openApp(page, 'backup', { sample: 'week' });
  const exportedFile = await exportFile(page);
  await getControl(page, /^Erase all data/).click();
  await getControl(page, 'Erase everything').click();
  await getControl(page, 'Use current location').click();
  await getControl(page, 'Search for a city', 'textbox').fill('cairo');
  await getControl(page, /^Cairo, /)
    .first()
    .click();
  await getControl(page, 'Continue').click();
  await getControl(page, 'Not now').click();
  await page.getByRole('timer').waitFor();

  await restartApp(page, 'backup');
  await chooseFile(page, exportedFile);
  await getControl(page, 'Replace my data').click();
  await expect(page.getByText('Your backup was imported.')).toBeVisible();
  await restartApp(page, 'backup');
  expect(JSON.parse(String(await exportFile(page)))).toEqual(JSON.parse(String(exportedFile)));
});

test('ten years of data export and import with a progress bar', async ({ page }) => {
  await openApp(page, 'backup', { sample: 'decade' });
  const waitForProgress = (name: string) => getControl(page, name, 'progressbar').waitFor();
  const [exportedFile] = await Promise.all([
    exportFile(page),
    waitForProgress('Preparing your backup…'),
  ]);
  await Promise.all([chooseFile(page, exportedFile), waitForProgress('Checking the file…')]);
  await expect(page.getByRole('dialog')).toContainText('Journal entries3,653');
  await getControl(page, 'Replace my data').click();
  await expect(page.getByText('Your backup was imported.')).toBeVisible();
});
