export const PRAYERS = ['FAJR', 'DHUHR', 'ASR', 'MAGHRIB', 'ISHA'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The six daily times in order: the five prayers and sunrise. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const TIME_NAME_BY_PRAYER: Record<Prayer, TimeName> = {
  FAJR: 'fajr',
  DHUHR: 'dhuhr',
  ASR: 'asr',
  MAGHRIB: 'maghrib',
  ISHA: 'isha',
};

/** Returns undefined for sunrise, which is not a prayer. */
export function findPrayerByTimeName(timeName: TimeName): Prayer | undefined {
  return PRAYERS.find((prayer) => TIME_NAME_BY_PRAYER[prayer] === timeName);
}
