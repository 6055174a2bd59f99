/** Returns `America/New York` for `America/New_York`. */
export function formatTimezoneId(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** Returns `New York` for `America/New_York`. */
export function formatTimezoneName(timezone: string): string {
  return formatTimezoneId(timezone.slice(timezone.lastIndexOf('/') + 1));
}

/** Returns `UTC+3` or `UTC−3:30`. */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minuteText = minutes === 0 ? '' : `:${minutes}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minuteText}`;
}
