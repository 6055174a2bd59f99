// Run as a child process by deviceTimezone.test.ts, because Jest cannot change TZ within a test.
import { convertToHijri } from '../../hijri/convertToHijri';
import { convertToDeviceDate, getWeekday, listDates } from '../../time/isoDate';
import { convertToInstant, getZonedClockTime } from '../../time/zonedTime';
import { calculatePrayerTimes } from '../calculatePrayerTimes';
import { APIA, createSettings, LONDON, TROMSO } from './prayerFixtures';

const SETTINGS_CASES = [
  createSettings(LONDON, { method: 'MOONSIGHTING_COMMITTEE' }),
  createSettings(APIA, { method: 'SAUDI_ARABIA' }),
  createSettings(TROMSO),
];

const results = listDates({ start: '2027-01-01', end: '2027-12-31' }).map((date) => ({
  date,
  weekday: getWeekday(date),
  deviceDay: convertToDeviceDate(date).getDate(),
  hijriDate: convertToHijri(date, 0),
  cairoClockTime: getZonedClockTime(
    convertToInstant(date, '01:30', 'Europe/London'),
    'Africa/Cairo',
  ),
  times: SETTINGS_CASES.map((settings) => calculatePrayerTimes(date, settings)),
}));

process.stdout.write(
  JSON.stringify({ deviceOffsetMinutes: new Date().getTimezoneOffset(), results }),
);
