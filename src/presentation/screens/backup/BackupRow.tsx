export function BackupRow(): null {
  return null;
}
