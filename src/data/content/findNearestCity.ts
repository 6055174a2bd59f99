import { calculateDistanceKm } from '../../core/geo/calculateDistanceKm';
import type { Coordinates } from '../../core/settings/settingsSchema';
import { loadCityTable, readCity, type City } from './cityTable';

/** Rounded down, so that a latitude difference never overstates a distance. */
const KM_PER_LATITUDE_DEGREE = 111;

export interface NearestCity {
  city: City;
  distanceKm: number;
}

export function findNearestCity(coordinates: Coordinates): NearestCity {
  const table = loadCityTable();
  const { records } = table;
  let nearestOffset = 0;
  let nearestDistanceKm = Infinity;

  for (let offset = 0; offset < records.length; offset = records.indexOf('\n', offset) + 1) {
    const latitudeStart = records.indexOf(',', offset) + 1;
    const latitudeEnd = records.indexOf(',', latitudeStart);
    const latitude = Number(records.slice(latitudeStart, latitudeEnd));
    const minDistanceKm = Math.abs(latitude - coordinates.latitude) * KM_PER_LATITUDE_DEGREE;
    if (minDistanceKm >= nearestDistanceKm) continue;

    const longitude = Number(records.slice(latitudeEnd + 1, records.indexOf(',', latitudeEnd + 1)));
    const distanceKm = calculateDistanceKm(coordinates, { latitude, longitude });
    if (distanceKm < nearestDistanceKm) {
      nearestOffset = offset;
      nearestDistanceKm = distanceKm;
    }
  }
  return { city: readCity(table, nearestOffset), distanceKm: nearestDistanceKm };
}
