import { createDefaultSettings } from '../../settings/createDefaultSettings';
import type { LocatedSettings, Location, Settings } from '../../settings/settingsSchema';
import { MINUTE_MS } from '../../time/isoDate';
import { convertToInstant } from '../../time/zonedTime';

export type TestLocation = Pick<Location, 'latitude' | 'longitude' | 'timezone'>;

export function createLocation(
  latitude: number,
  longitude: number,
  timezone: string,
): TestLocation {
  return { latitude, longitude, timezone };
}

export const ANKARA = createLocation(39.9394, 32.8197, 'Europe/Istanbul');
export const APIA = createLocation(-13.8333, -171.7667, 'Pacific/Apia');
export const CAIRO = createLocation(30.0626, 31.2497, 'Africa/Cairo');
export const DOHA = createLocation(25.2839, 51.5288, 'Asia/Qatar');
export const KARACHI = createLocation(24.8608, 67.0104, 'Asia/Karachi');
export const LONDON = createLocation(51.5074, -0.1278, 'Europe/London');
export const MAKKAH = createLocation(21.4266, 39.8256, 'Asia/Riyadh');
export const NEW_YORK = createLocation(40.7143, -74.006, 'America/New_York');
export const REYKJAVIK = createLocation(64.1355, -21.8954, 'Atlantic/Reykjavik');
export const SYDNEY = createLocation(-33.8679, 151.2073, 'Australia/Sydney');
export const TEHRAN = createLocation(35.7153, 51.4043, 'Asia/Tehran');
export const TROMSO = createLocation(69.6489, 18.9551, 'Europe/Oslo');

export function createSettings(
  location: TestLocation,
  overrides: Partial<Omit<Settings, keyof TestLocation>> = {},
): LocatedSettings {
  return { ...createDefaultSettings(), ...overrides, ...location };
}

export function createOffsets(overrides: Partial<Settings['offsets']>): Settings['offsets'] {
  return { ...createDefaultSettings().offsets, ...overrides };
}

/** `localTime` has the form `2027-01-10 06:01`. */
export function parseLocalTime(localTime: string, { timezone }: TestLocation): number {
  return convertToInstant(localTime.slice(0, 10), localTime.slice(11), timezone);
}

export function countMinutesBetween(startMs: number, endMs: number): number {
  return (endMs - startMs) / MINUTE_MS;
}

export function getErrorMinutes(
  instantMs: number,
  expectedLocalTime: string,
  location: TestLocation,
): number {
  return Math.abs(countMinutesBetween(parseLocalTime(expectedLocalTime, location), instantMs));
}
