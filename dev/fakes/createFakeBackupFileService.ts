import type {
  BackupFileService,
  PickedBackupFile,
} from '../../src/domain/services/BackupFileService';
import type { PreviewParameters } from '../PreviewParameters';
import { downloadFile, openFileChooser } from './browserFiles';

export interface FakeBackupFileService extends BackupFileService {
  /** The picker's result. While it is undefined, a browser opens its file chooser. */
  pickedFile?: PickedBackupFile | null;
  sharedFile?: { fileName: string; text: string };
  hasTemporaryFiles: boolean;
}

export function createPickedFile(text: string): PickedBackupFile {
  return { sizeBytes: text.length, readText: async () => text };
}

/** A browser downloads a shared file. `share` is `failed`, or `pending` for a sheet that stays open. */
export function createFakeBackupFileService({ share }: PreviewParameters): FakeBackupFileService {
  const isBrowser = typeof document !== 'undefined';
  const service: FakeBackupFileService = {
    hasTemporaryFiles: false,
    async pickFile() {
      const opensChooser = isBrowser && service.pickedFile === undefined;
      const file = opensChooser ? await openFileChooser() : (service.pickedFile ?? null);
      service.hasTemporaryFiles ||= file !== null;
      return file;
    },
    async shareFile(fileName, text) {
      service.hasTemporaryFiles = true;
      if (share === 'failed') throw new Error(`simulated write failure for file ${fileName}`);
      if (share === 'pending') await new Promise(() => undefined);
      service.sharedFile = { fileName, text };
      if (isBrowser) downloadFile(fileName, text);
    },
    async deleteTemporaryFiles() {
      service.hasTemporaryFiles = false;
    },
  };
  return service;
}
