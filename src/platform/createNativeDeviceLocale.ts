import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale, LocalePreferences } from '../domain/services/DeviceLocale';
import { createNativeClock } from './createNativeClock';

/**
 * A headless task can reuse the JavaScript runtime and receives no foreground event, so the cache
 * expires by age and does not depend on a subscription.
 */
const MAX_CACHE_AGE_MS = 1000;

/** expo-localization numbers Sunday as 1 and Saturday as 7. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

function readPreferences(): LocalePreferences {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: [...new Set(locales.flatMap((locale) => locale.languageCode ?? []))],
    timezone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
    decimalSeparator: locales[0].decimalSeparator ?? '.',
    currencyCode: locales[0].currencyCode,
  };
}

export function createNativeDeviceLocale(): DeviceLocale {
  const clock = createNativeClock();
  let preferences = readPreferences();
  let readTimestampMs = clock.getNowMs();

  function refreshPreferences(): void {
    const currentPreferences = readPreferences();
    if (JSON.stringify(currentPreferences) !== JSON.stringify(preferences)) {
      preferences = currentPreferences;
    }
    readTimestampMs = clock.getNowMs();
  }

  return {
    getPreferences() {
      // The age is negative after the device's clock is set back.
      if (Math.abs(clock.getNowMs() - readTimestampMs) >= MAX_CACHE_AGE_MS) refreshPreferences();
      return preferences;
    },
    // Subtracting from 0 avoids -0 in UTC.
    getUtcOffsetMinutes: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
    // expo-localization exposes change events only through hooks, and none for a zone change on
    // Android. The clock covers both a return from Settings and a change while the app is open.
    subscribe: (listener) =>
      clock.subscribe(() => {
        refreshPreferences();
        listener();
      }),
  };
}
