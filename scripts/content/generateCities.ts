import { normalizeSearchText } from '../../src/core/text/normalizeSearchText';
import { OFFSET_RADIX, type CityTable, type Country } from '../../src/data/content/cityTable';
import { listCitySearchNames } from './listCitySearchNames';
import { readSourceCities, type SourceCity } from './readSourceCities';
import { writeGeneratedFile } from './writeGeneratedFile';

/** Four decimals resolve about 11 m. */
const COORDINATE_DECIMAL_COUNT = 4;

/** Common names that differ from the CLDR name and the ISO code. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CD: 'DRC Democratic Republic',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'Holland',
  SA: 'KSA',
  TR: 'Turkey',
  US: 'USA of America',
};

function getCountryName(countryCode: string, language: string): string {
  // CLDR's short form is the everyday name for these codes, and an abbreviation for others.
  const style = ['HK', 'MO', 'PS'].includes(countryCode) ? 'short' : 'long';
  return new Intl.DisplayNames(language, { type: 'region', style }).of(countryCode) ?? countryCode;
}

function createCountry(countryCode: string): Country {
  const name = getCountryName(countryCode, 'en');
  const arabicName = getCountryName(countryCode, 'ar');
  const searchNames = [name, arabicName, countryCode, COUNTRY_ALIASES[countryCode] ?? ''];
  return { name, arabicName, searchText: normalizeSearchText(searchNames.join(' ')) };
}

function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('%20', ' ');
}

function formatRegion(city: SourceCity): string {
  // Alphabetic codes are abbreviations that people type, such as TX.
  const abbreviation = /^[A-Z]+$/.test(city.regionCode) ? city.regionCode : '';
  const searchText = normalizeSearchText(`${city.regionName} ${abbreviation}`);
  return `${[encodeName(city.regionName), searchText, city.countryCode, city.timezone].join(',')}\n`;
}

function formatRecord(city: SourceCity, regionOffset: number): string {
  const coordinates = [city.latitude, city.longitude].map((degrees) =>
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)),
  );
  const fields = [encodeName(city.name), ...coordinates, regionOffset.toString(OFFSET_RADIX)];
  return `${fields.join(',')}\n`;
}

function formatIndexEntry(names: string[], offset: number): string {
  return names.length === 0 ? '' : `${names.join('|')}|:${offset.toString(OFFSET_RADIX)}|`;
}

/** Writes the `CityTable` that the city search and the nearest-city lookup read. */
export function generateCities(): void {
  const cities = readSourceCities();
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const table: CityTable = {
    records: '',
    primaryNames: '|',
    latinScriptNames: '|',
    arabicScriptNames: '|',
    arabicDisplayNames: '\n',
    regions: '',
    countries: Object.fromEntries(countryCodes.map((code) => [code, createCountry(code)])),
  };
  const regionOffsets = new Map<string, number>();

  for (const city of cities) {
    const region = formatRegion(city);
    const regionOffset = regionOffsets.get(region) ?? table.regions.length;
    if (!regionOffsets.has(region)) {
      regionOffsets.set(region, regionOffset);
      table.regions += region;
    }

    const offset = table.records.length;
    const names = listCitySearchNames(city);
    table.records += formatRecord(city, regionOffset);
    table.primaryNames += formatIndexEntry(names.primaryNames, offset);
    table.latinScriptNames += formatIndexEntry(names.latinScriptNames, offset);
    table.arabicScriptNames += formatIndexEntry(names.arabicScriptNames, offset);
    if (city.arabicName !== '') {
      table.arabicDisplayNames += `${offset.toString(OFFSET_RADIX)},${city.arabicName}\n`;
    }
  }
  writeGeneratedFile('src/data/content/generated/cities.json', JSON.stringify(table));
}
