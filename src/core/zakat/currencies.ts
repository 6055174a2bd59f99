import type { Language } from '../i18n/languages';
import { normalizeSearchText } from '../text/normalizeSearchText';
import currencyNames from './currencyNames.json';

const FALLBACK_CURRENCY = 'USD';
/** The ISO 4217 exceptions to two decimals. `Intl` differs from them, and between devices. */
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function isKnownCurrency(currency: string): boolean {
  return currencyNames.some(({ code }) => code === currency);
}

export function getDefaultCurrency(deviceCurrency: string | null): string {
  return deviceCurrency && /^[A-Z]{3}$/.test(deviceCurrency) ? deviceCurrency : FALLBACK_CURRENCY;
}

/** Returns the code itself for a currency that is newer than the bundled names. */
export function getCurrencyName(currency: string, language: Language): string {
  return currencyNames.find(({ code }) => code === currency)?.[language] ?? currency;
}

/** Returns the codes whose code or name in any language contains `query`; an exact code is first. */
export function searchCurrencies(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const exactCode = normalizedQuery.toUpperCase();
  return currencyNames
    .filter(({ code, en, ar }) =>
      normalizeSearchText(`${code} ${en} ${ar}`).includes(normalizedQuery),
    )
    .map(({ code }) => code)
    .sort((first, second) => Number(second === exactCode) - Number(first === exactCode));
}
