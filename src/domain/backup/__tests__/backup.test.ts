import {
  copyEntries,
  createBackupText,
  createVersion1Storage,
} from '../../../../test/backupFixtures';
import version1Backup from '../../../../test/fixtures/version1/backup.json';
import { journalLockDocument } from '../../../data/collections/journal';
import { adhanAudioDocument } from '../../../data/collections/reminders';
import { settingsDocument } from '../../../data/collections/settings';
import { loadStartupData } from '../../loadStartupData';
import { rescheduleReminders } from '../../reminders/rescheduleReminders';
import { updateSettings } from '../../settings/updateSettings';
import { eraseAllData } from '../eraseAllData';
import { createBackup, shareBackup } from '../exportBackup';
import { pickBackup, restorePreviousData } from '../importBackup';
import { createServices, exportCollections, exportText, importText } from './backupHelpers';

const { collections } = version1Backup;

function createVersion1Services(parameters = {}) {
  return createServices({ storage: createVersion1Storage(), parameters });
}

describe('version 1 fixtures', () => {
  it('opens the storage snapshot without an issue', async () => {
    const services = createVersion1Services();
    await loadStartupData(services);
    expect(services.repository.getSnapshot().issues).toEqual({});
    expect(await exportCollections(services)).toMatchObject(collections);
  });

  it('imports the backup', async () => {
    const services = createServices();
    await importText(services, createBackupText());
    expect(await exportCollections(services)).toMatchObject(collections);
  });
});

describe('export', () => {
  it('omits supporter and the device-only values', async () => {
    expect(await exportText(createVersion1Services())).not.toMatch(
      /supporter|journalLock|recordings|deviceState|backupState/,
    );
  });

  it('leaves the journal out without authentication', async () => {
    const services = createVersion1Services({ authentication: 'FAILED' });
    expect(await exportCollections(services, false)).not.toHaveProperty('journalEntries');
  });

  it('names the collections with an unreadable or corrupt partition', async () => {
    const services = createVersion1Services();
    services.storage.failingReadKey = 'tasks/2026-12';
    services.storage.entries.set('bayn/a/intentions/2026-12', '[{"id":');
    const backup = await createBackup(services, true);
    expect(backup?.incompleteCollectionNames.sort()).toEqual(['intentions', 'tasks']);
  });

  it('removes the temporary file when sharing fails', async () => {
    const services = createServices({ parameters: { share: 'failed' } });
    await expect(shareBackup(services, (await createBackup(services, true))!)).rejects.toThrow();
    expect(services.backupFileService.hasTemporaryFiles).toBe(false);
  });
});

describe('import', () => {
  it('rejects a file over 100 MB without reading it, and removes its copy', async () => {
    const services = createServices();
    const readText = jest.fn();
    services.backupFileService.pickedFile = { sizeBytes: 100 * 1024 * 1024 + 1, readText };
    await expect(pickBackup(services)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
    expect(readText).not.toHaveBeenCalled();
    expect(services.backupFileService.hasTemporaryFiles).toBe(false);
  });

  it.each([true, false])('keeps supporter %s whatever the file says', async (supporter) => {
    const services = createServices({ settings: { supporter } });
    const settings = { ...collections.settings, supporter: !supporter };
    await importText(services, createBackupText({ settings }));
    expect(await services.repository.load(settingsDocument)).toMatchObject({ supporter });
  });

  it('ignores device-only values in the file', async () => {
    const services = createVersion1Services();
    const adhanAudio = adhanAudioDocument.defaultValue;
    await importText(services, createBackupText({ journalLock: { isEnabled: false }, adhanAudio }));
    expect(await services.repository.load(journalLockDocument)).toEqual({ isEnabled: true });
    expect(await services.repository.load(adhanAudioDocument)).not.toEqual(adhanAudio);
  });

  it.each([
    ['keeps the journal if the file has none', undefined, collections.journalEntries],
    ['empties the journal if the file has an empty one', [], []],
  ])('%s', async (_name, journalEntries, expectedEntries) => {
    const services = createVersion1Services();
    await importText(services, createBackupText({ journalEntries, tasks: [] }));
    expect(await exportCollections(services)).toMatchObject({
      journalEntries: expectedEntries,
      tasks: [],
    });
  });

  it('leaves nothing of the older data in a reused slot', async () => {
    const services = createVersion1Services();
    await importText(services, createBackupText());
    await importText(services, createBackupText({ tasks: [] }));
    expect((await exportCollections(services)).tasks).toEqual([]);
  });
});

describe('previous data', () => {
  it('is restored after a restart, with a purchase made since the import', async () => {
    const services = createServices();
    await importText(services, createBackupText());
    await updateSettings(services, { supporter: true });
    const restartedServices = createServices({ storage: services.storage });
    await restorePreviousData(restartedServices);
    expect(await restartedServices.repository.load(settingsDocument)).toMatchObject({
      asr: 'STANDARD',
      supporter: true,
    });
  });

  it('is swapped with the current data', async () => {
    const services = createServices();
    await importText(services, createBackupText());
    await restorePreviousData(services);
    await restorePreviousData(services);
    expect(await exportCollections(services)).toMatchObject(collections);
  });
});

describe('erase', () => {
  it('leaves the storage of a new installation, with no recording or reminder', async () => {
    const services = createVersion1Services();
    services.fileService.storedPaths.add('recordings/adhan.mp3');
    services.storage.entries.set('bayn/recovery/tasks/2026-12/1', '[');
    await importText(services, createBackupText());
    await rescheduleReminders(services);
    expect(services.scheduler.pending.size).toBeGreaterThan(0);

    await eraseAllData(services);
    expect([...copyEntries(services.storage)]).toEqual([
      ['bayn/metadata', '{"schemaVersion":1,"activeSlot":"a","hasPreviousData":false}'],
    ]);
    expect([services.fileService.storedPaths.size, services.scheduler.pending.size]).toEqual([
      0, 0,
    ]);
  });

  it('keeps the journal lock while a journal entry remains', async () => {
    const services = createVersion1Services();
    services.storage.failingWriteKey = 'journalEntries';
    await expect(eraseAllData(services)).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect(await services.repository.load(journalLockDocument)).toEqual({ isEnabled: true });
  });
});

describe('with a locked journal and refused authentication', () => {
  type Operation = (services: ReturnType<typeof createServices>) => Promise<unknown>;

  it.each<[string, Operation]>([
    ['export', (services) => createBackup(services, true)],
    ['import', (services) => importText(services, createBackupText({ tasks: [] }))],
    ['restore', restorePreviousData],
    ['erase', eraseAllData],
  ])('%s has no result and no effect', async (_name, runOperation) => {
    const services = createVersion1Services();
    await importText(services, createBackupText());
    const entries = copyEntries(services.storage);
    services.deviceAuthenticator.result = 'CANCELLED';
    expect(await runOperation(services)).toBeFalsy();
    expect(copyEntries(services.storage)).toEqual(entries);
  });
});
