/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Every `path` is relative to the app's private storage. */
export interface FileService {
  /** Opens the system's picker. Resolves to null if the user cancels. */
  pickFile(mimeType: string): Promise<PickedFile | null>;
  deletePickedFile(file: PickedFile): Promise<void>;
  /** Copies `file` to `path`, and creates the directories above it. */
  storeFile(file: PickedFile, path: string): Promise<void>;
  getStoredFileUri(path: string): string;
  /** Has no effect if `path` does not exist. */
  deleteStoredFile(path: string): Promise<void>;
  /** Has no effect if `path` does not exist. */
  deleteStoredDirectory(path: string): Promise<void>;
}
