import { createPickedFile } from '../../../../dev/fakes/createFakeBackupFileService';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices, type TestOptions } from '../../../../test/createTestServices';
import { applyLanguage } from '../../i18n/i18n';
import { createBackup } from '../exportBackup';
import { importBackup, pickBackup } from '../importBackup';

export function createServices(options?: TestOptions) {
  applyLanguage('en');
  return createTestServices(options);
}

export async function exportText(services: FakeServices, includesJournal = true) {
  return (await createBackup(services, includesJournal))!.text;
}

export async function exportCollections(services: FakeServices, includesJournal = true) {
  return JSON.parse(await exportText(services, includesJournal)).collections;
}

export async function importText(services: FakeServices, text: string) {
  services.backupFileService.pickedFile = createPickedFile(text);
  return importBackup(services, (await pickBackup(services))!);
}
