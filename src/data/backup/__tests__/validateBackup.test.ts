import { createBackupText } from '../../../../test/backupFixtures';
import version1Backup from '../../../../test/fixtures/version1/backup.json';
import { backup as dictionary } from '../../../core/i18n/en/backup';
import { listBackupCollections } from '../backupCollections';
import { validateBackup } from '../validateBackup';

const { settings, tasks, journalEntries } = version1Backup.collections;
const text = createBackupText();

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['indentation', JSON.stringify(version1Backup, null, '\t')],
  ['CRLF line ends', `${JSON.stringify(version1Backup, null, 2).replaceAll('\n', '\r\n')}\r\n`],
  ['another key order', JSON.stringify(version1Backup, reverseKeys)],
])('gives the same result for a file saved with %s', async (_name, variant) => {
  expect(await validateBackup(variant)).toEqual(await validateBackup(text));
});

it.each([
  ['an empty file', '', 'TRUNCATED'],
  ['a truncated file', text.slice(0, -40), 'TRUNCATED'],
  ['a spreadsheet', 'date,prayer\n2027-01-01,fajr', 'NOT_JSON'],
  ["another app's object", '{"version":1,"collections":{}}', 'OTHER_FORMAT'],
  ['a JSON array', '[]', 'OTHER_FORMAT'],
  ['a newer version', '{"format":"bayn-backup","version":2}', 'NEWER_VERSION'],
  ['an undecodable byte', text.replace('é', '\uFFFD'), 'WRONG_ENCODING'],
  ['an invalid date', createBackupText({}, { exportDate: '2027-02-30' }), 'INVALID_FIELD'],
  ['an unknown collection', createBackupText({ notes: [] }), 'UNKNOWN_COLLECTION'],
  ['absent settings', createBackupText({ settings: undefined }), 'INVALID_COLLECTION'],
  ['a null journal', createBackupText({ journalEntries: null }), 'INVALID_COLLECTION'],
])('rejects %s', async (_name, invalidText, code) => {
  await expect(validateBackup(invalidText)).rejects.toMatchObject({ code });
});

it.each([
  ['an invalid record', { ...tasks[1], date: '2027-13-01' }, 'date'],
  ['a repeated id within a partition', tasks[0], 'id'],
])('locates %s', async (_name, record, field) => {
  await expect(
    validateBackup(createBackupText({ tasks: [tasks[0], record] })),
  ).rejects.toMatchObject({
    code: 'INVALID_RECORD',
    location: { collectionName: 'tasks', recordIndex: 1, field },
  });
});

it('locates an invalid field of a document', async () => {
  const invalidText = createBackupText({ settings: { ...settings, latitude: 91 } });
  await expect(validateBackup(invalidText)).rejects.toMatchObject({
    location: { collectionName: 'settings', field: 'latitude' },
  });
});

it('keeps both copies of a record that an interrupted move left in two partitions', async () => {
  const copies = ['2027-01-31', '2027-02-01'].map((date) => ({ ...tasks[1], date }));
  const { textsByCacheKey } = await validateBackup(createBackupText({ tasks: copies }));
  const values = ['tasks/2027-01', 'tasks/2027-02'].map((key) => textsByCacheKey.get(key) ?? '');
  expect(values.flatMap((value) => JSON.parse(value))).toEqual(copies);
});

it('rejects valid records that exceed 1 MB in one partition', async () => {
  const entries = Array.from({ length: 11 }, (_, index) => ({
    ...journalEntries[0],
    id: `00000000-0000-4000-8000-0000000000${10 + index}`,
    text: 'ب'.repeat(50_000),
  }));
  await expect(validateBackup(createBackupText({ journalEntries: entries }))).rejects.toMatchObject(
    {
      code: 'VALUE_TOO_LARGE',
      location: { collectionName: 'journalEntries' },
    },
  );
});

it('has a display name for every exported collection', () => {
  const names = listBackupCollections(true).map(({ name }) => name);
  expect(Object.keys(dictionary.collections).sort()).toEqual(names.sort());
});
