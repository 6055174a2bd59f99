export function AlarmOverlay(): null {
  return null;
}
