export function JournalTile(): null {
  return null;
}
