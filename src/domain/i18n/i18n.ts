import { createInstance } from 'i18next';

import type { Language } from '../../core/i18n/languages';

const DICTIONARY_LOADERS: Record<Language, () => object> = {
  en: () => require('../../core/i18n/en').en,
  ar: () => require('../../core/i18n/ar').ar,
};

export const i18n = createInstance();

/** Makes `language` current at once, and evaluates its dictionary on first use. */
export function applyLanguage(language: Language): void {
  if (!i18n.isInitialized) {
    // Values are shown as native text, never as HTML, so escaping would corrupt them.
    void i18n.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });
  }
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', DICTIONARY_LOADERS[language]());
  }
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
