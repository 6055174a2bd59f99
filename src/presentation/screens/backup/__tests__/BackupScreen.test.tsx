import { screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../../dev/fakes/createFakeBackupFileService';
import {
  copyEntries,
  createBackupText,
  createVersion1Storage,
} from '../../../../../test/backupFixtures';
import { createSeededStorage } from '../../../../../test/createTestServices';
import version1Backup from '../../../../../test/fixtures/version1/backup.json';
import { press, renderApp } from '../../../../../test/renderApp';

const { settings, tasks, intentions } = version1Backup.collections;

async function pickText(text: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path: 'backup', ...options });
  app.services.backupFileService.pickedFile = createPickedFile(text);
  await press(/^Import a backup/);
  return app;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('export', () => {
  it('shares a dated file, removes it, and shows the date in Settings', async () => {
    const { services } = await renderApp({ path: 'settings' });
    await press('Backup, Not exported yet');
    await press('Export a backup');
    await waitFor(() => expect(screen.queryByText('Not exported yet')).toBeNull());
    await press('Back');
    await expectText('Last export: 11 January 2027');
    expect(services.backupFileService).toMatchObject({
      sharedFile: { fileName: 'bayn-backup-2027-01-11.json' },
      hasTemporaryFiles: false,
    });
  });

  it('exports without a locked journal after authentication is refused', async () => {
    const { services } = await renderApp({
      path: 'backup',
      storage: createVersion1Storage(),
      parameters: { authentication: 'CANCELLED' },
    });
    await press('Export a backup');
    await expectText('Unlock your journal to include it, or leave it out.');
    await press('Include my journal', 'switch');
    await press('Export a backup');
    await expectText('Last export: 11 January 2027');
    expect(services.backupFileService.sharedFile?.text).not.toContain('journalEntries');
  });

  it('asks before it shares a backup that lacks unreadable data', async () => {
    const storage = createVersion1Storage();
    storage.failingReadKey = 'journalEntries/2026';
    const { services } = await renderApp({ path: 'backup', storage });
    await press('Export a backup');
    await expectText(/missing part of: Journal entries/);
    expect(services.backupFileService.sharedFile).toBeUndefined();
    await press('Export the rest');
    await expectText('Last export: 11 January 2027');
  });

  it('shows its progress until the share sheet closes', async () => {
    await renderApp({ path: 'backup', parameters: { share: 'pending' } });
    await press('Export a backup');
    expect(
      await screen.findByRole('progressbar', { name: 'Preparing your backup…' }),
    ).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews the date and counts, and changes nothing when closed', async () => {
    const { services } = await pickText(createBackupText({ journalEntries: undefined }));
    await expectText('Exported on 3 January 2027');
    expect(screen.getByText('Tasks').parent).toHaveTextContent('Tasks4');
    expect(screen.getByText('Journal entries').parent).toHaveTextContent(
      'Journal entriesNot included',
    );
    await press('Close');
    expect([...copyEntries(services.storage).keys()].join()).not.toContain('bayn/b/');
  });

  it('refreshes Today and the reminders at once', async () => {
    const text = createBackupText({
      settings: { ...settings, placeName: 'Greenwich' },
      intentions: [{ ...intentions[0], date: '2027-01-11', text: 'Be patient' }],
    });
    const { services } = await pickText(text);
    await press('Replace my data');
    await expectText('Your backup was imported.');
    await press('Back');
    await expectText('Be patient');
    await expectText('Greenwich');
    await waitFor(() =>
      expect([...services.scheduler.pending.values()]).toContainEqual(
        expect.objectContaining({ prayer: 'FAJR', reminderType: 'ADHAN' }),
      ),
    );
  });

  it('brings the previous data back', async () => {
    await pickText(createBackupText({ settings: { ...settings, placeName: 'Greenwich' } }));
    await press('Replace my data');
    await press(/^Bring back previous data/);
    await press('Bring it back');
    await expectText('Your previous data is back.');
    await press('Back');
    await expectText('London');
  });

  it('names the collection and position of an invalid record', async () => {
    await pickText(createBackupText({ tasks: [tasks[0], { ...tasks[1], title: '' }] }));
    await expectText(/^Record 2 in “Tasks” isn’t valid\. Check its “title”\./);
  });

  it('reports a failed write, and offers no partial data', async () => {
    const storage = createSeededStorage();
    storage.failingWriteKey = 'bayn/b/tasks';
    await pickText(createBackupText(), { storage });
    await press('Replace my data');
    await expectText(/your data is as it was/);
    expect(screen.queryByText('Bring back previous data')).toBeNull();
  });
});

describe('erase', () => {
  it('returns to onboarding after confirmation', async () => {
    await renderApp({ path: 'backup', storage: createVersion1Storage() });
    await press(/^Erase all data/);
    await press('Erase everything');
    await expectText('All data was erased.');
    expect(screen.getByRole('button', { name: 'Use current location' })).toBeOnTheScreen();
  });

  it('clears the widgets that an import refreshed', async () => {
    const task = { ...tasks[1], date: '2027-01-11', startTime: '13:30', title: 'Call Yusuf' };
    const { services } = await pickText(createBackupText({ tasks: [{ ...task, done: false }] }));
    const getWidgetText = () => JSON.stringify(services.widgetUpdater.timeline);
    await press('Replace my data');
    await waitFor(() => expect(getWidgetText()).toContain('Call Yusuf'));
    await press(/^Erase all data/);
    await press('Erase everything');
    await waitFor(() => expect(getWidgetText()).toContain('Set location'));
    expect(getWidgetText()).not.toContain('Call Yusuf');
  });

  it('keeps the data when cancelled', async () => {
    const { services } = await renderApp({ path: 'backup', storage: createVersion1Storage() });
    await press(/^Erase all data/);
    await press('Cancel');
    expect(copyEntries(services.storage)).toEqual(copyEntries(createVersion1Storage()));
  });
});
