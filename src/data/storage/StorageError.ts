export type StorageErrorCode = 'READ_FAILED' | 'WRITE_FAILED' | 'VALUE_TOO_LARGE' | 'NEWER_VERSION';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageError';
  }
}
