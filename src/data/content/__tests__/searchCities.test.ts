import { searchCities } from '../searchCities';

it.each([
  ['makkah', 'Makkah', 'SA'],
  ['Mecca', 'Makkah', 'SA'],
  ['مكة', 'Makkah', 'SA'],
  ['مَكَّة المكرمة', 'Makkah', 'SA'],
  ['madinah', 'Madinah', 'SA'],
  ['medina', 'Madinah', 'SA'],
  ['الخرطوم', 'Khartoum', 'SD'],
  ['القاهرة', 'Cairo', 'EG'],
  ['الرياض، السعودية', 'Riyadh', 'SA'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['ISTANBUL', 'Istanbul', 'TR'],
  ['tromso', 'Tromsø', 'NO'],
  ['cologne', 'Köln', 'DE'],
  ['new york', 'New York City', 'US'],
  ['st albans uk', 'St Albans', 'GB'],
  ['saint albans uk', 'St Albans', 'GB'],
  ['london', 'London', 'GB'],
  ['london uk', 'London', 'GB'],
  ['london, canada', 'London', 'CA'],
  ['london, ont', 'London', 'CA'],
  ['paris, texas', 'Paris', 'US'],
  ['Paris, TX, USA', 'Paris', 'US'],
  ['hyderabad pakistan', 'Hyderabad', 'PK'],
  ['birmingh', 'Birmingham', 'GB'],
  ['lumpur', 'Kuala Lumpur', 'MY'],
])('ranks first for "%s": %s, %s', (query, name, countryCode) => {
  expect(searchCities(query)[0]).toMatchObject({ name, countryCode });
});

it('returns the region, country, coordinates and time zone', () => {
  expect(searchCities('london, canada')[0]).toEqual({
    name: 'London',
    arabicName: '',
    region: 'Ontario',
    countryCode: 'CA',
    countryName: 'Canada',
    arabicCountryName: 'كندا',
    latitude: expect.closeTo(42.98, 1),
    longitude: expect.closeTo(-81.24, 1),
    timezone: 'America/Toronto',
  });
});

it('ranks an exact match above a larger prefix match', () => {
  const names = searchCities('bari').map((city) => city.name);
  expect(names[0]).toBe('Bari');
  expect(names).toContain('Barinas');
});

it("ranks a city's own name above a larger city's former name", () => {
  expect(searchCities('york')[0]).toMatchObject({ name: 'York', countryCode: 'GB' });
});

it('returns 50 distinct cities for one letter', () => {
  const cities = searchCities('s').map((city) => JSON.stringify(city));
  expect(cities).toHaveLength(50);
  expect(new Set(cities).size).toBe(50);
});

it.each(['', '  ', '|:', '.*', 'qqqqq', 'tromso, brazil', 'qq '.repeat(5000)])(
  'returns no city for unmatched query %#',
  (query) => {
    expect(searchCities(query)).toEqual([]);
  },
);
