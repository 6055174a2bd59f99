import { getDocumentAsync } from 'expo-document-picker';

import { createNativeBackupFileService } from '../createNativeBackupFileService';

const mockOperations: unknown[][] = [];
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: async (...args: unknown[]) => mockOperations.push(['share', ...args]),
}));
jest.mock('expo-file-system', () => {
  class CacheEntry {
    size = 2048;
    uri: string;
    exists: boolean;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
      this.exists = this.uri.endsWith('BackupExport');
    }
    text = async () => `content of ${this.uri}`;
    write = async (text: string) => mockOperations.push(['write', this.uri, text]);
    create = (options: object) => mockOperations.push(['create', options]);
    delete = () => mockOperations.push(['delete', this.uri]);
  }
  return { File: CacheEntry, Directory: CacheEntry, Paths: { cache: 'file:///cache' } };
});

const service = createNativeBackupFileService();

beforeEach(() => void mockOperations.splice(0));

it('picks a file of any type, and measures and reads its cached copy', async () => {
  const asset = { uri: 'file:///cache/DocumentPicker/a.txt', name: 'a.txt', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const file = await service.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect([file?.sizeBytes, await file?.readText()]).toEqual([2048, `content of ${asset.uri}`]);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await service.pickFile()).toBeNull();
});

it('writes the file to the cache before it opens the share sheet', async () => {
  await service.shareFile('backup.json', '{}');
  const uri = 'file:///cache/BackupExport/backup.json';
  expect(mockOperations).toEqual([
    ['create', { intermediates: true, overwrite: true }],
    ['write', uri, '{}'],
    ['share', uri, { mimeType: 'application/json', UTI: 'public.json' }],
  ]);
});

it('deletes only the temporary directories that exist', async () => {
  await service.deleteTemporaryFiles();
  expect(mockOperations).toEqual([['delete', 'file:///cache/BackupExport']]);
});
