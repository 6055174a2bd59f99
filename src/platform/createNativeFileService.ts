import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../domain/services/FileService';

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export function createNativeFileService(): FileService {
  return {
    async pickFile(mimeType) {
      const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      // Some Android providers report no size, so it is read from the copy.
      return { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size };
    },
    deletePickedFile: ({ uri }) => deleteIfPresent(new File(uri)),
    async storeFile({ uri }, path) {
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(destination);
    },
    getStoredFileUri: (path) => new File(Paths.document, path).uri,
    deleteStoredFile: (path) => deleteIfPresent(new File(Paths.document, path)),
    deleteStoredDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
  };
}
