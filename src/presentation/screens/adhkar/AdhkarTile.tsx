export function AdhkarTile(): null {
  return null;
}
