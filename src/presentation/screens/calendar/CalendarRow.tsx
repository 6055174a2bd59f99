export function CalendarRow(): null {
  return null;
}
