export interface City {
  name: string;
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

/** What the cities of one region and time zone have in common. */
export type Region = [name: string, searchText: string, countryCode: string, timezoneIndex: number];

/**
 * The generated city data. Its large fields are strings, so loading creates no object per city,
 * and all but `arabicScriptNames` are ASCII, which Hermes stores in one byte per character.
 *
 * A name index is a run of `|name|other name|:offset` entries, largest city first. Its names are
 * normalised, and `offset` is the position of the city's line in `records`, in `OFFSET_RADIX`.
 */
export interface CityTable {
  /** One `name,latitude,longitude,regionIndex` line per city. `name` is percent-encoded. */
  records: string;
  primaryNames: string;
  latinScriptNames: string;
  arabicScriptNames: string;
  regions: Region[];
  countries: Record<string, Country>;
  timezones: string[];
}

export const OFFSET_RADIX = 36;

export function loadCityTable(): CityTable {
  return require('./generated/cities.json');
}

function readRecordFields(table: CityTable, offset: number): string[] {
  return table.records.slice(offset, table.records.indexOf('\n', offset)).split(',');
}

function getRegion(
  table: CityTable,
  regionIndex: number,
): { name: string; searchText: string; countryCode: string; country: Country; timezone: string } {
  const region = table.regions[regionIndex];
  const country = region && table.countries[region[2]];
  const timezone = region && table.timezones[region[3]];
  if (!region || !country || !timezone) {
    throw new Error(`regionIndex ${regionIndex} has no region, country or time zone`);
  }
  return { name: region[0], searchText: region[1], countryCode: region[2], country, timezone };
}

/** Returns the normalised region and country names of the city at `offset` in `table.records`. */
export function readCityQualifiers(table: CityTable, offset: number): string {
  const { searchText, country } = getRegion(table, Number(readRecordFields(table, offset)[3]));
  return `${searchText} ${country.searchText}`;
}

/** Decodes the city at `offset` in `table.records`. */
export function readCity(table: CityTable, offset: number): City {
  const [encodedName = '', latitude, longitude, regionIndex] = readRecordFields(table, offset);
  const { name, countryCode, country, timezone } = getRegion(table, Number(regionIndex));
  return {
    name: decodeURIComponent(encodedName),
    region: name,
    countryCode,
    countryName: country.name,
    arabicCountryName: country.arabicName,
    latitude: Number(latitude),
    longitude: Number(longitude),
    timezone,
  };
}
