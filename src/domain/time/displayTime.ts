import type { DisplaySettings } from '../../core/settings/settingsSchema';
import { getUtcOffsetMinutes } from '../../core/time/getUtcOffsetMinutes';
import { getUtcDate, MINUTE_MS, type IsoDate } from '../../core/time/isoDate';
import type { Clock } from '../services/Clock';
import type { DeviceLocale } from '../services/DeviceLocale';

/**
 * Returns the UTC offset at which `instantMs` is displayed: the location's. In the device's own
 * zone the operating system is asked, because it receives rule changes before the app does.
 */
export function getDisplayOffsetMinutes(
  deviceLocale: DeviceLocale,
  settings: DisplaySettings,
  instantMs: number,
): number {
  return settings.latitude !== null && settings.timezone !== deviceLocale.getPreferences().timezone
    ? getUtcOffsetMinutes(instantMs, settings.timezone)
    : deviceLocale.getUtcOffsetMinutes(instantMs);
}

export function getDisplayDate(
  deviceLocale: DeviceLocale,
  settings: DisplaySettings,
  instantMs: number,
): IsoDate {
  return getUtcDate(
    instantMs + getDisplayOffsetMinutes(deviceLocale, settings, instantMs) * MINUTE_MS,
  );
}

/** Returns the current calendar date at the location, or on the device if none is set. */
export function getToday(
  { clock, deviceLocale }: { clock: Clock; deviceLocale: DeviceLocale },
  settings: DisplaySettings,
): IsoDate {
  return getDisplayDate(deviceLocale, settings, clock.getNowMs());
}
