import type { KeyValueStorage } from './KeyValueStorage';

/** Must be safe to run twice, because the app can be killed before the new version is recorded. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index `n` upgrades schema version `n + 1` to `n + 2`. */
export const MIGRATIONS: readonly Migration[] = [];
