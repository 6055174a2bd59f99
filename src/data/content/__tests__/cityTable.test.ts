import arabicCityNames from '../../../../scripts/content/arabicCityNames.json';
import { isKnownTimezone } from '../../../core/time/getUtcOffsetMinutes';
import { loadCityTable, readCity } from '../cityTable';

const table = loadCityTable();
const cities = Array.from(table.records.matchAll(/.+/g), ({ index }) => readCity(table, index));

it('holds about 25,000 cities', () => {
  expect(Math.round(cities.length / 1000)).toBe(25);
});

it('gives every city a time zone that the app supports', () => {
  const timezones = [...new Set(cities.map((city) => city.timezone))];
  expect(timezones.filter((timezone) => !isKnownTimezone(timezone))).toEqual([]);
});

it('gives each listed Arabic name to exactly one city', () => {
  const expectedNames = Object.values(arabicCityNames).flatMap((names) => Object.values(names));
  const names = cities.map((city) => city.arabicName).filter(Boolean);
  expect(names.sort()).toEqual(expectedNames.sort());
});

it.each(['records', 'regions', 'primaryNames', 'latinScriptNames'] as const)(
  'keeps %s in ASCII',
  (field) => {
    expect(table[field].match(/[^\n -~]/g)).toBeNull();
  },
);
