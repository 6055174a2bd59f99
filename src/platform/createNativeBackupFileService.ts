import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileService } from '../domain/services/BackupFileService';
import { createNativeFileService } from './createNativeFileService';

const EXPORT_DIRECTORY = 'BackupExport';
/** The directory into which expo-document-picker copies, on both platforms. */
const PICKER_DIRECTORY = 'DocumentPicker';

export function createNativeBackupFileService(): BackupFileService {
  return {
    async pickFile() {
      // Any type is accepted, because a renamed backup loses its JSON media type.
      const file = await createNativeFileService().pickFile('*/*');
      return file && { sizeBytes: file.sizeBytes, readText: () => new File(file.uri).text() };
    },
    async shareFile(fileName, text) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async deleteTemporaryFiles() {
      for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
