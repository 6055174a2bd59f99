export function QiblaTile(): null {
  return null;
}
