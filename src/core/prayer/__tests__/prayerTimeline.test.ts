import { TIME_NAMES } from '../prayerNames';
import {
  findCurrentEvent,
  findNextEvent,
  findNextPrayer,
  listPrayerEvents,
} from '../prayerTimeline';
import {
  countMinutesBetween,
  createSettings,
  LONDON,
  parseLocalTime,
  REYKJAVIK,
} from './prayerFixtures';

const londonSettings = createSettings(LONDON);

test('listPrayerEvents returns six events for each date in order', () => {
  const events = listPrayerEvents({ start: '2027-01-10', end: '2027-01-11' }, londonSettings);
  expect(events.map(({ date, timeName }) => [date, timeName])).toEqual(
    ['2027-01-10', '2027-01-11'].flatMap((date) => TIME_NAMES.map((timeName) => [date, timeName])),
  );
});

test.each([
  ['00:30', 'isha', '2027-01-09', 'fajr', 'fajr'],
  ['07:00', 'fajr', '2027-01-10', 'sunrise', 'dhuhr'],
  ['10:00', 'sunrise', '2027-01-10', 'dhuhr', 'dhuhr'],
  ['12:07', 'sunrise', '2027-01-10', 'dhuhr', 'dhuhr'],
  ['12:08', 'dhuhr', '2027-01-10', 'asr', 'asr'],
  ['23:00', 'isha', '2027-01-10', 'fajr', 'fajr'],
])(
  'at %s the current event is %s of %s, the next event %s and the next prayer %s',
  (clockTime, timeName, date, nextTimeName, nextPrayerName) => {
    const nowMs = parseLocalTime(`2027-01-10 ${clockTime}`, LONDON);
    expect(findCurrentEvent(nowMs, londonSettings)).toMatchObject({ timeName, date });
    expect(findNextEvent(nowMs, londonSettings).timeName).toBe(nextTimeName);
    expect(findNextPrayer(nowMs, londonSettings).timeName).toBe(nextPrayerName);
  },
);

test("the next prayer in Reykjavik at 00:15 is the previous date's Isha at 00:28", () => {
  const nowMs = parseLocalTime('2027-06-22 00:15', REYKJAVIK);
  expect(findNextPrayer(nowMs, createSettings(REYKJAVIK))).toEqual({
    timeName: 'isha',
    date: '2027-06-21',
    instantMs: parseLocalTime('2027-06-22 00:28', REYKJAVIK),
  });
});

test('Fajr at 04:49 is 4 h 49 min after 23:00 on the night of the clock change in London', () => {
  const nowMs = parseLocalTime('2027-03-27 23:00', LONDON);
  const { instantMs } = findNextPrayer(nowMs, londonSettings);
  expect(instantMs).toBe(parseLocalTime('2027-03-28 04:49', LONDON));
  expect(countMinutesBetween(nowMs, instantMs)).toBe(4 * 60 + 49);
});

test('a Fajr before midnight starts the next planner date', () => {
  // Solar midnight is at about 22:40 UTC at longitude 20.
  const location = { latitude: 65, longitude: 20, timezone: 'UTC' };
  const nowMs = parseLocalTime('2027-06-21 23:35', location);
  expect(findCurrentEvent(nowMs, createSettings(location))).toMatchObject({
    timeName: 'fajr',
    date: '2027-06-22',
  });
});
