/** Returns `New York` for `America/New_York`. */
export function formatTimezoneName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns `UTC+3` or `UTC−3:30`. */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minuteText = minutes === 0 ? '' : `:${minutes}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minuteText}`;
}
