import type { Location } from '../../src/core/settings/settingsSchema';

function createLocation(
  placeName: string,
  latitude: number,
  longitude: number,
  timezone: string,
  countryCode: string,
): Location {
  return { placeName, latitude, longitude, timezone, countryCode };
}

export const SAMPLE_LOCATIONS = {
  london: createLocation('London', 51.5074, -0.1278, 'Europe/London', 'GB'),
  makkah: createLocation('Makkah', 21.4266, 39.8256, 'Asia/Riyadh', 'SA'),
  jakarta: createLocation('Jakarta', -6.2146, 106.8451, 'Asia/Jakarta', 'ID'),
  newYork: createLocation('New York City', 40.7143, -74.006, 'America/New_York', 'US'),
  reykjavik: createLocation('Reykjavík', 64.1355, -21.8954, 'Atlantic/Reykjavik', 'IS'),
  tromso: createLocation('Tromsø', 69.6489, 18.9551, 'Europe/Oslo', 'NO'),
};
