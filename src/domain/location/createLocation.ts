import type { Coordinates, Location } from '../../core/settings/settingsSchema';
import { findNearestCity } from '../../data/content/findNearestCity';
import { getCityName } from '../../data/content/getCityName';
import type { City } from '../../data/content/searchCities';
import { i18n } from '../i18n/i18n';

const MAX_CITY_DISTANCE_KM = 25;
const MAX_NEARBY_DISTANCE_KM = 200;

/** `placeName` is stored in the current language, and keeps it if the language changes. */
export function createCityLocation(city: City): Location {
  const { latitude, longitude, timezone, countryCode } = city;
  return {
    latitude,
    longitude,
    timezone,
    countryCode,
    placeName: getCityName(city, i18n.language),
  };
}

/** Names `coordinates` from the bundled cities, because reverse geocoding would send them away. */
export function createCoordinatesLocation(coordinates: Coordinates, timezone: string): Location {
  const { latitude, longitude } = coordinates;
  const { city, distanceKm } = findNearestCity(coordinates);
  if (distanceKm > MAX_NEARBY_DISTANCE_KM) {
    const placeName = `\u200E${latitude.toFixed(2)}, ${longitude.toFixed(2)}`;
    return { latitude, longitude, timezone, placeName, countryCode: '' };
  }
  const name = getCityName(city, i18n.language);
  const placeName = distanceKm > MAX_CITY_DISTANCE_KM ? i18n.t('location.near', { name }) : name;
  return { latitude, longitude, timezone, placeName, countryCode: city.countryCode };
}
