/** A temporary copy of the file that the user chose. */
export interface PickedBackupFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFileService {
  /** Opens the system's picker for any file type. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedBackupFile | null>;
  /** Writes a temporary file and opens the share sheet. Resolves when the sheet closes. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Deletes every picked and shared file, including those of an interrupted run. */
  deleteTemporaryFiles(): Promise<void>;
}
