import { createContext, use } from 'react';

import type { Language } from '../../core/i18n/languages';
import type { Formatters } from '../../domain/i18n/createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Separate from the formatters, so that a change of settings does not re-render every text. */
export const LanguageContext = createContext<Language>('en');

/** Returns `t` and the date, time and number formatters of the current language and location. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersContext provider');
  return formatters;
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
