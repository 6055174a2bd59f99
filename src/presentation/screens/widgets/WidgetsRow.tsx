export function WidgetsRow(): null {
  return null;
}
