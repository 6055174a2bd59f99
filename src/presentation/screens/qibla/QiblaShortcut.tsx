export function QiblaShortcut(): null {
  return null;
}
