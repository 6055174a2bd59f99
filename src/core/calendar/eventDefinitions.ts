import type { en } from '../i18n/en';
import type { Interval } from '../planner/taskSchema';

export type EventId = keyof typeof en.calendar.events;
export type AmalId = keyof typeof en.calendar.amal;

/** A collection with a hadith number, or the Quran with `surah:ayah`. */
export type Source = readonly [keyof typeof en.calendar.sources, string];

export interface Amal {
  id: AmalId;
  /** Where the planner places it. */
  interval: Interval;
  source: Source;
}

/** The first and last day of a month. A negative day counts from the end: -1 is the last. */
export type DaySpan = readonly [number, number];

export interface EventDefinition {
  id: EventId;
  months: readonly number[];
  /** For a night, the days on whose evenings it begins: the night of the 21st is day 20. */
  days: DaySpan;
  /** The days on which its amal can be planned, where they differ from `days`. */
  amalDays?: DaySpan;
  kind: 'DAY' | 'NIGHT' | 'MONTHLY';
  /** Supports the description. */
  source?: Source;
  amal: readonly Amal[];
}

const EID_PRAYER: Amal = { id: 'eidPrayer', interval: 'SUNRISE_DHUHR', source: ['bukhari', '956'] };
const WHITE_DAYS = {
  id: 'whiteDays',
  kind: 'MONTHLY',
  amal: [{ id: 'fastWhiteDay', interval: 'FAJR_SUNRISE', source: ['tirmidhi', '761'] }],
} as const;

export const EVENT_DEFINITIONS: readonly EventDefinition[] = [
  {
    id: 'newYear',
    months: [1],
    days: [1, 1],
    amalDays: [1, -1],
    kind: 'DAY',
    source: ['bukhari', '3197'],
    amal: [{ id: 'fastMuharram', interval: 'FAJR_SUNRISE', source: ['muslim', '1163'] }],
  },
  {
    id: 'tasua',
    months: [1],
    days: [9, 9],
    kind: 'DAY',
    amal: [{ id: 'fastTasua', interval: 'FAJR_SUNRISE', source: ['muslim', '1134'] }],
  },
  {
    id: 'ashura',
    months: [1],
    days: [10, 10],
    kind: 'DAY',
    source: ['bukhari', '2004'],
    amal: [{ id: 'fastAshura', interval: 'FAJR_SUNRISE', source: ['muslim', '1162'] }],
  },
  { id: 'mawlid', months: [3], days: [12, 12], kind: 'DAY', amal: [] },
  {
    id: 'rajab',
    months: [7],
    days: [1, 1],
    amalDays: [1, -1],
    kind: 'DAY',
    source: ['bukhari', '3197'],
    amal: [{ id: 'avoidWrongdoing', interval: 'ISHA_FAJR', source: ['quran', '9:36'] }],
  },
  { id: 'isra', months: [7], days: [26, 26], kind: 'NIGHT', amal: [] },
  {
    id: 'shaban',
    months: [8],
    days: [1, 1],
    amalDays: [1, 29],
    kind: 'DAY',
    amal: [
      { id: 'fastShaban', interval: 'FAJR_SUNRISE', source: ['bukhari', '1969'] },
      { id: 'makeUpFasts', interval: 'FAJR_SUNRISE', source: ['bukhari', '1950'] },
    ],
  },
  { id: 'midShaban', months: [8], days: [14, 14], kind: 'NIGHT', amal: [] },
  {
    id: 'firstRamadanNight',
    months: [8],
    days: [-1, -1],
    kind: 'NIGHT',
    amal: [
      { id: 'prayTarawih', interval: 'ISHA_FAJR', source: ['bukhari', '37'] },
      { id: 'eatSuhoor', interval: 'ISHA_FAJR', source: ['bukhari', '1923'] },
    ],
  },
  {
    id: 'ramadan',
    months: [9],
    days: [1, 1],
    amalDays: [1, -1],
    kind: 'DAY',
    source: ['quran', '2:185'],
    amal: [
      { id: 'readQuran', interval: 'ISHA_FAJR', source: ['bukhari', '6'] },
      { id: 'shareIftar', interval: 'MAGHRIB_ISHA', source: ['tirmidhi', '807'] },
    ],
  },
  {
    id: 'lastTenNights',
    months: [9],
    days: [20, -2],
    kind: 'NIGHT',
    source: ['bukhari', '2017'],
    amal: [
      { id: 'prayAtNight', interval: 'ISHA_FAJR', source: ['bukhari', '2024'] },
      { id: 'askForPardon', interval: 'ISHA_FAJR', source: ['tirmidhi', '3513'] },
    ],
  },
  {
    id: 'eidAlFitr',
    months: [10],
    days: [1, 1],
    kind: 'DAY',
    source: ['bukhari', '1991'],
    amal: [
      { id: 'giveZakatAlFitr', interval: 'FAJR_SUNRISE', source: ['bukhari', '1503'] },
      EID_PRAYER,
    ],
  },
  {
    id: 'sixOfShawwal',
    months: [10],
    days: [2, 2],
    amalDays: [2, -1],
    kind: 'DAY',
    amal: [{ id: 'fastShawwal', interval: 'FAJR_SUNRISE', source: ['muslim', '1164'] }],
  },
  {
    id: 'firstTenDays',
    months: [12],
    days: [1, 10],
    kind: 'DAY',
    amal: [{ id: 'doGoodDeed', interval: 'SUNRISE_DHUHR', source: ['tirmidhi', '757'] }],
  },
  {
    id: 'arafah',
    months: [12],
    days: [9, 9],
    kind: 'DAY',
    amal: [
      { id: 'fastArafah', interval: 'FAJR_SUNRISE', source: ['muslim', '1162'] },
      { id: 'makeArafahDua', interval: 'ASR_MAGHRIB', source: ['tirmidhi', '3585'] },
    ],
  },
  {
    id: 'eidAlAdha',
    months: [12],
    days: [10, 10],
    kind: 'DAY',
    source: ['bukhari', '1991'],
    amal: [
      EID_PRAYER,
      { id: 'offerSacrifice', interval: 'SUNRISE_DHUHR', source: ['bukhari', '951'] },
    ],
  },
  {
    id: 'tashriq',
    months: [12],
    days: [11, 13],
    kind: 'DAY',
    source: ['muslim', '1141'],
    amal: [{ id: 'rememberAllah', interval: 'DHUHR_ASR', source: ['quran', '2:203'] }],
  },
  // Ramadan is fasted whole, and 13 Dhu al-Hijjah is a day of Tashriq.
  { ...WHITE_DAYS, months: [1, 2, 3, 4, 5, 6, 7, 8, 10, 11], days: [13, 15] },
  { ...WHITE_DAYS, months: [12], days: [14, 15] },
];
