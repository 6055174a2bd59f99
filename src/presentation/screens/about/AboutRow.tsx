export function AboutRow(): null {
  return null;
}
