export function RamadanRow(): null {
  return null;
}
