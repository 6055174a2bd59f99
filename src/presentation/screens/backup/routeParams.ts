export type BackupRouteParams = { Backup: undefined };
