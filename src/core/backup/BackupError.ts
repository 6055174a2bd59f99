export type BackupErrorCode =
  | 'FILE_TOO_LARGE'
  | 'UNREADABLE'
  | 'NOT_JSON'
  | 'TRUNCATED'
  | 'WRONG_ENCODING'
  | 'OTHER_FORMAT'
  | 'NEWER_VERSION'
  | 'INVALID_FIELD'
  | 'UNKNOWN_COLLECTION'
  | 'INVALID_COLLECTION'
  | 'INVALID_RECORD'
  | 'VALUE_TOO_LARGE';

export interface BackupErrorLocation {
  collectionName?: string;
  /** Zero-based. */
  recordIndex?: number;
  field?: string;
}

/** The reason for which a file cannot be imported. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly location: BackupErrorLocation = {},
  ) {
    super(`backup rejected with code ${code} at ${JSON.stringify(location)}`);
    this.name = 'BackupError';
  }
}
