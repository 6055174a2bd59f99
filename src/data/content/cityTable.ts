export interface City {
  name: string;
  /** Empty if the table has none. */
  arabicName: string;
  /** The first-level administrative division, or empty if unknown. */
  region: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: string;
  arabicCountryName: string;
  latitude: number;
  longitude: number;
  /** IANA identifier. */
  timezone: string;
}

export interface Country {
  name: string;
  arabicName: string;
  /** The normalised names and codes that select this country in a query. */
  searchText: string;
}

/**
 * The generated city data. Its large fields are strings, so loading creates no object per city,
 * and all but the Arabic ones are ASCII, which Hermes stores in one byte per character.
 *
 * A name index is a run of `|name|other name|:offset` entries, largest city first. Its names are
 * normalised, and `offset` is the position of the city's line in `records`. Offsets are written
 * in `OFFSET_RADIX`, and displayed names are percent-encoded.
 */
export interface CityTable {
  /** One `name,latitude,longitude,regionOffset` line per city. */
  records: string;
  primaryNames: string;
  latinScriptNames: string;
  arabicScriptNames: string;
  /** A newline, then one `offset,name` line per city that has an Arabic name to display. */
  arabicDisplayNames: string;
  /** One `name,searchText,countryCode,timezone` line per pair of region and time zone. */
  regions: string;
  countries: Record<string, Country>;
}

export const OFFSET_RADIX = 36;

export function loadCityTable(): CityTable {
  return require('./generated/cities.json');
}

function readFields(lines: string, offset: number): string[] {
  return lines.slice(offset, lines.indexOf('\n', offset)).split(',');
}

function getCountry(table: CityTable, countryCode: string): Country {
  const country = table.countries[countryCode];
  if (!country) throw new Error(`countryCode "${countryCode}" is not in the city table`);
  return country;
}

/** Returns the position in `table.regions` for the city at `offset` in `table.records`. */
export function readRegionOffset({ records }: CityTable, offset: number): number {
  const lineEnd = records.indexOf('\n', offset);
  return parseInt(records.slice(records.lastIndexOf(',', lineEnd) + 1, lineEnd), OFFSET_RADIX);
}

/** Returns the normalised names of the region at `regionOffset` and of its country. */
export function readRegionSearchText(table: CityTable, regionOffset: number): string {
  const [, searchText, countryCode = ''] = readFields(table.regions, regionOffset);
  return `${searchText} ${getCountry(table, countryCode).searchText}`;
}

function readArabicName({ arabicDisplayNames }: CityTable, offset: number): string {
  const newlineIndex = arabicDisplayNames.indexOf(`\n${offset.toString(OFFSET_RADIX)},`);
  return newlineIndex === -1 ? '' : (readFields(arabicDisplayNames, newlineIndex + 1)[1] ?? '');
}

/** Decodes the city at `offset` in `table.records`. */
export function readCity(table: CityTable, offset: number): City {
  const [name = '', latitude, longitude] = readFields(table.records, offset);
  const regionFields = readFields(table.regions, readRegionOffset(table, offset));
  const [regionName = '', , countryCode = '', timezone = ''] = regionFields;
  const country = getCountry(table, countryCode);
  return {
    name: decodeURIComponent(name),
    arabicName: readArabicName(table, offset),
    region: decodeURIComponent(regionName),
    countryCode,
    countryName: country.name,
    arabicCountryName: country.arabicName,
    latitude: Number(latitude),
    longitude: Number(longitude),
    timezone,
  };
}
