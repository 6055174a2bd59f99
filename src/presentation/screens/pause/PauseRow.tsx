export function PauseRow(): null {
  return null;
}
