import type { Settings } from '../settings/settingsSchema';

export type Language = Exclude<Settings['language'], 'system'>;

const LANGUAGES: Language[] = ['en', 'ar'];

/** Returns the chosen language, or else the first of the device's languages that Bayn has. */
export function resolveLanguage(
  preference: Settings['language'],
  deviceLanguageCodes: string[],
): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = deviceLanguageCodes.flatMap(
    (code) => LANGUAGES.find((language) => language === code) ?? [],
  );
  return supportedLanguages[0] ?? 'en';
}

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}
