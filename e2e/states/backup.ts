import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createBackupText } from '../../test/backupFixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'backup';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function pickText(page: Page, t: TFunction, text: string) {
  await page.evaluate((fileText) => {
    const file = { sizeBytes: fileText.length, readText: async () => fileText };
    previewServices.backupFileService.pickedFile = file;
  }, text);
  await clickButton(page, t('backup.import.action'));
}

async function importFixture(page: Page, t: TFunction) {
  await pickText(page, t, createBackupText());
  await clickButton(page, t('backup.import.confirm'));
}

const startExport: ScreenState['prepare'] = (page, t) =>
  clickButton(page, t('backup.export.action'));

export const states: ScreenState[] = [
  { name: 'screen', path },
  { name: 'exported', path, prepare: startExport },
  { name: 'progress', path, parameters: { share: 'pending' }, prepare: startExport },
  { name: 'export-failed', path, parameters: { share: 'failed' }, prepare: startExport },
  {
    name: 'incomplete',
    path,
    parameters: { failRead: 'journalEntries/2027-01-10' },
    prepare: startExport,
  },
  {
    name: 'preview',
    path,
    height: 1100,
    prepare: (page, t) => pickText(page, t, createBackupText()),
  },
  {
    name: 'invalid-record',
    path,
    prepare: (page, t) => pickText(page, t, createBackupText({ tasks: [{}] })),
  },
  { name: 'imported', path, prepare: importFixture },
  {
    name: 'bring-back',
    path,
    async prepare(page, t) {
      await importFixture(page, t);
      await clickButton(page, t('backup.previous.action'));
    },
  },
  { name: 'erase', path, prepare: (page, t) => clickButton(page, t('backup.erase.action')) },
];
