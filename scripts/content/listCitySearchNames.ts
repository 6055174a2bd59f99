import { normalizeSearchText } from '../../src/core/text/normalizeSearchText';
import type { SourceCity } from './readSourceCities';

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 100_000;
const NORMALIZED_LATIN_PATTERN = /^[a-z0-9 ]+$/;
/** The Arabic, Persian and Urdu alphabets, after normalisation. */
const NORMALIZED_ARABIC_PATTERN = /^[\u0621-\u064a پچژگٹڈڑںے]+$/;
/** Excludes machine transliterations, which are in lowercase, and airport codes. */
const PROPER_NAME_PATTERN = /^\p{Lu}.*\p{Ll}/u;
/** Marks a name that has its region appended. */
const ARABIC_COMMA = '\u060c';

export interface CitySearchNames {
  primaryNames: string[];
  latinScriptNames: string[];
  arabicScriptNames: string[];
}

function usesArabicScript(countryCode: string): boolean {
  return new Intl.Locale('und', { region: countryCode }).maximize().script === 'Arab';
}

function normalizeNames(names: string[], pattern: RegExp): string[] {
  return [...new Set(names.map(normalizeSearchText))].filter((name) => pattern.test(name));
}

/** Returns the normalised names under which `city` is found. */
export function listCitySearchNames(city: SourceCity): CitySearchNames {
  const isLarge = city.isCapital || city.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES;
  const primaryNames = normalizeNames(
    [
      city.name,
      city.asciiName,
      city.name.replace(/\bSaint\b/, 'St'),
      city.name.replace(/\bSt\b/, 'Saint'),
    ],
    NORMALIZED_LATIN_PATTERN,
  );
  const properNames = city.alternateNames.filter((name) => PROPER_NAME_PATTERN.test(name));
  const unqualifiedNames = city.alternateNames.filter((name) => !name.includes(ARABIC_COMMA));

  return {
    primaryNames,
    latinScriptNames: normalizeNames(isLarge ? properNames : [], NORMALIZED_LATIN_PATTERN).filter(
      (name) => !primaryNames.includes(name),
    ),
    arabicScriptNames: normalizeNames(
      [city.arabicName, ...(isLarge || usesArabicScript(city.countryCode) ? unqualifiedNames : [])],
      NORMALIZED_ARABIC_PATTERN,
    ),
  };
}
