export type BackupRouteParams = Record<never, never>;
