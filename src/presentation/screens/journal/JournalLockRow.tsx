export function JournalLockRow(): null {
  return null;
}
