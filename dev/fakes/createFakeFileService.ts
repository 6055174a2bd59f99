import type { FileService } from '../../src/domain/services/FileService';
import type { PreviewParameters } from '../PreviewParameters';

const MEGABYTE = 1024 * 1024;

export interface FakeFileService extends FileService {
  storedPaths: Set<string>;
}

/** The picker returns a file named `fileName`. `file` is `cancelled`, `large` or `unwritable`. */
export function createFakeFileService({
  file,
  fileName = 'Makkah Adhan.mp3',
}: PreviewParameters): FakeFileService {
  const storedPaths = new Set<string>();
  return {
    storedPaths,
    async pickFile() {
      if (file === 'cancelled') return null;
      const sizeBytes = file === 'large' ? 20 * MEGABYTE + 1 : 3 * MEGABYTE;
      return { uri: `file:///cache/${fileName}`, name: fileName, sizeBytes };
    },
    deletePickedFile: async () => undefined,
    async storeFile(_file, path) {
      if (file === 'unwritable') throw new Error(`simulated write failure for path ${path}`);
      storedPaths.add(path);
    },
    getStoredFileUri: (path) => `file:///documents/${path}`,
    deleteStoredFile: async (path) => void storedPaths.delete(path),
    async deleteStoredDirectory(directory) {
      for (const path of storedPaths) {
        if (path.startsWith(`${directory}/`)) storedPaths.delete(path);
      }
    },
  };
}
