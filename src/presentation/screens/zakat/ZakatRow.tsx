export function ZakatRow(): null {
  return null;
}
