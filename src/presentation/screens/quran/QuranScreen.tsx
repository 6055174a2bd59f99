export function QuranScreen(): null {
  return null;
}
