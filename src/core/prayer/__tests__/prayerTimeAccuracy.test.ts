import type { AsrMethod, CalculationMethod } from '../../settings/settingsSchema';
import { addDays } from '../../time/isoDate';
import { calculatePrayerTimes } from '../calculatePrayerTimes';
import { TIME_NAMES } from '../prayerNames';
import {
  ANKARA,
  APIA,
  CAIRO,
  createSettings,
  DOHA,
  getErrorMinutes,
  KARACHI,
  LONDON,
  MAKKAH,
  NEW_YORK,
  REYKJAVIK,
  SYDNEY,
  TEHRAN,
} from './prayerFixtures';
import type { TestLocation } from './prayerFixtures';

type AccuracyCase = [
  description: string,
  location: TestLocation,
  method: CalculationMethod,
  asr: AsrMethod,
  date: string,
  expectedClockTimes: string,
];

// Calculated with the astronomy-engine ephemeris.
const EPHEMERIS_CASES: AccuracyCase[] = [
  [
    'London, winter',
    LONDON,
    'MWL',
    'STANDARD',
    '2027-01-10',
    '06:01 08:03 12:08 13:55 16:13 18:08',
  ],
  [
    'London, Hanafi Asr',
    LONDON,
    'MWL',
    'HANAFI',
    '2027-01-10',
    '06:01 08:03 12:08 14:26 16:13 18:08',
  ],
  [
    'London, day of the clock change',
    LONDON,
    'MWL',
    'STANDARD',
    '2027-03-28',
    '04:49 06:46 13:06 16:33 19:27 21:16',
  ],
  [
    'London, angles reached: no high-latitude bound applies',
    LONDON,
    'MWL',
    'STANDARD',
    '2027-05-01',
    '03:05 05:33 12:58 17:00 20:23 22:41',
  ],
  [
    'London, angles not reached: one-seventh rule',
    LONDON,
    'MWL',
    'STANDARD',
    '2027-06-21',
    '03:40 04:43 13:02 17:25 21:22 22:25',
  ],
  [
    'Makkah in Ramadan, Isha after 90 minutes',
    MAKKAH,
    'UMM_AL_QURA',
    'STANDARD',
    '2027-02-15',
    '05:34 06:52 12:35 15:52 18:18 19:48',
  ],
  [
    'Cairo, a date with no 00:00',
    CAIRO,
    'EGYPT',
    'STANDARD',
    '2027-04-30',
    '04:39 06:13 12:52 16:29 19:32 20:56',
  ],
  [
    'Reykjavik, Maghrib and Isha after midnight',
    REYKJAVIK,
    'MWL',
    'STANDARD',
    '2027-06-21',
    '02:31 02:55 13:29 18:22 00:03 00:28',
  ],
  [
    'Apia, west longitude with a positive UTC offset',
    APIA,
    'MWL',
    'STANDARD',
    '2027-01-10',
    '04:49 06:08 12:34 15:58 19:01 20:15',
  ],
  ['Karachi', KARACHI, 'KARACHI', 'HANAFI', '2027-09-01', '04:55 06:13 12:32 17:03 18:51 20:09'],
  [
    'New York, day of the clock change',
    NEW_YORK,
    'ISNA',
    'STANDARD',
    '2027-11-07',
    '05:16 06:33 11:40 14:23 16:46 18:03',
  ],
  [
    'Sydney, southern summer',
    SYDNEY,
    'MWL',
    'STANDARD',
    '2027-01-10',
    '04:13 05:55 13:02 16:47 20:10 21:45',
  ],
];

// Published timetables as transcribed by batoulapps/adhan-js (MIT).
const TIMETABLE_CASES: AccuracyCase[] = [
  [
    'Ankara, 2019-01-01',
    ANKARA,
    'TURKEY',
    'STANDARD',
    '2019-01-01',
    '06:33 08:03 12:57 15:20 17:40 19:05',
  ],
  [
    'Ankara, 2019-06-15',
    ANKARA,
    'TURKEY',
    'STANDARD',
    '2019-06-15',
    '03:17 05:12 12:54 16:51 20:26 22:12',
  ],
  [
    'Doha, 2016-01-01',
    DOHA,
    'QATAR',
    'STANDARD',
    '2016-01-01',
    '04:58 06:19 11:37 14:35 16:55 18:25',
  ],
  [
    'Doha, 2016-06-01',
    DOHA,
    'QATAR',
    'STANDARD',
    '2016-06-01',
    '03:15 04:43 11:32 14:56 18:20 19:50',
  ],
  [
    'London, 2016-01-01',
    LONDON,
    'MOONSIGHTING_COMMITTEE',
    'HANAFI',
    '2016-01-01',
    '06:25 08:06 12:09 14:15 16:05 17:38',
  ],
  [
    'London, 2016-06-01',
    LONDON,
    'MOONSIGHTING_COMMITTEE',
    'HANAFI',
    '2016-06-01',
    '02:55 04:49 13:03 18:31 21:12 22:23',
  ],
  [
    'Makkah, 2016-01-05',
    MAKKAH,
    'UMM_AL_QURA',
    'STANDARD',
    '2016-01-05',
    '05:38 07:00 12:26 15:31 17:52 19:22',
  ],
  [
    'Makkah, 2016-06-04',
    MAKKAH,
    'UMM_AL_QURA',
    'STANDARD',
    '2016-06-04',
    '04:11 05:38 12:19 15:36 19:01 20:31',
  ],
  [
    'Tehran, 2018-01-01',
    TEHRAN,
    'TEHRAN',
    'STANDARD',
    '2018-01-01',
    '05:44 07:14 12:08 14:44 17:22 18:12',
  ],
  [
    'Tehran, 2018-06-01',
    TEHRAN,
    'TEHRAN',
    'STANDARD',
    '2018-06-01',
    '04:06 05:50 13:02 16:51 20:36 21:34',
  ],
];

test.each([...EPHEMERIS_CASES, ...TIMETABLE_CASES])(
  'is within 2 minutes of the reference: %s',
  (_description, location, method, asr, date, expectedClockTimes) => {
    const times = calculatePrayerTimes(date, createSettings(location, { method, asr }));
    const clockTimes = expectedClockTimes.split(' ');

    TIME_NAMES.forEach((timeName, index) => {
      const clockTime = clockTimes[index];
      const isAfterMidnight = index > TIME_NAMES.indexOf('dhuhr') && clockTime < '12:00';
      const expectedTime = `${isAfterMidnight ? addDays(date, 1) : date} ${clockTime}`;
      expect(getErrorMinutes(times[timeName], expectedTime, location)).toBeLessThanOrEqual(2);
    });
  },
);
