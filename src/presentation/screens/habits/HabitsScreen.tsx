export function HabitsScreen(): null {
  return null;
}
