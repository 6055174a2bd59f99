import type { City } from './cityTable';

/** Falls back to the Latin name if `city` has none in `language`. */
export function getCityName(city: City, language: string): string {
  return (language === 'ar' && city.arabicName) || city.name;
}
