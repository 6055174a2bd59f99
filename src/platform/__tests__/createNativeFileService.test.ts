import { getDocumentAsync } from 'expo-document-picker';

import { createNativeFileService } from '../createNativeFileService';

const mockOperations: unknown[][] = [];
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    size = 1234;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return !this.uri.endsWith('missing');
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]+$/, ''));
    }
    create = (options: object) => mockOperations.push(['create', this.uri, options]);
    copy = async (destination: Entry) => mockOperations.push(['copy', this.uri, destination.uri]);
    delete = () => mockOperations.push(['delete', this.uri]);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const fileService = createNativeFileService();
const file = { uri: 'file:///cache/a.mp3', name: 'Adhan.mp3', sizeBytes: 1234 };

beforeEach(() => void mockOperations.splice(0));

it('returns the cached copy with its measured size', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: file.name, lastModified: 0 }],
  });
  expect(await fileService.pickFile('audio/*')).toEqual(file);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'audio/*', copyToCacheDirectory: true });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileService.pickFile('audio/*')).toBeNull();
});

it('creates the directory before it copies a file', async () => {
  await fileService.storeFile(file, 'recordings/b.mp3');
  expect(mockOperations).toEqual([
    ['create', 'file:///documents/recordings', { intermediates: true, idempotent: true }],
    ['copy', file.uri, 'file:///documents/recordings/b.mp3'],
  ]);
});

it('deletes only what exists', async () => {
  await fileService.deleteStoredFile('missing');
  await fileService.deleteStoredDirectory('recordings');
  expect(mockOperations).toEqual([['delete', 'file:///documents/recordings']]);
});
