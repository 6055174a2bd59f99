export function TranslationRow(): null {
  return null;
}
