import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, createIsoDate } from '../time/isoDate';
import type { IsoDate } from '../time/isoDate';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { getMethodAngles } from './methodParameters';
import type { TimeName } from './prayerNames';

export type EstimationChange = 'STARTS' | 'ENDS';

const HIGH_LATITUDE_DEGREES = 48;

/** Returns those of Fajr and Isha that the method defines by an angle and that are estimated. */
function listEstimatedTwilightTimes(date: IsoDate, settings: LocatedSettings): TimeName[] {
  const hasIshaAngle = getMethodAngles(settings).ishaAngle !== null;
  return calculatePrayerTimes(date, settings).estimatedTimeNames.filter(
    (timeName) => timeName === 'fajr' || (timeName === 'isha' && hasIshaAngle),
  );
}

/**
 * Returns whether Settings should offer the high-latitude rule. A year-round bound also moves times
 * at lower latitudes, so the result is true wherever one is selected.
 */
export function isHighLatitudeRuleRelevant(settings: LocatedSettings, year: number): boolean {
  if (settings.method === 'MOONSIGHTING_COMMITTEE') {
    return false;
  }
  const summerSolstice = createIsoDate({ year, month: settings.latitude >= 0 ? 6 : 12, day: 21 });
  return (
    settings.highLatitudeRule !== 'WHEN_UNREACHED' ||
    Math.abs(settings.latitude) >= HIGH_LATITUDE_DEGREES ||
    listEstimatedTwilightTimes(summerSolstice, settings).length > 0
  );
}

/**
 * Returns whether the estimation of Fajr or Isha starts or ends on `date`, which makes that time
 * jump. Returns null under a year-round bound and for the Moonsighting Committee, which are
 * continuous.
 */
export function findEstimationChange(
  date: IsoDate,
  settings: LocatedSettings,
): EstimationChange | null {
  if (
    settings.highLatitudeRule !== 'WHEN_UNREACHED' ||
    settings.method === 'MOONSIGHTING_COMMITTEE'
  ) {
    return null;
  }
  const previousNames = listEstimatedTwilightTimes(addDays(date, -1), settings);
  const currentNames = listEstimatedTwilightTimes(date, settings);
  if (currentNames.some((timeName) => !previousNames.includes(timeName))) {
    return 'STARTS';
  }
  return currentNames.length < previousNames.length ? 'ENDS' : null;
}
