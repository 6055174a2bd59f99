import { getUtcOffsetMinutes } from '../../src/core/time/getUtcOffsetMinutes';
import type { DeviceLocale, LocalePreferences } from '../../src/domain/services/DeviceLocale';
import type { PreviewParameters } from '../PreviewParameters';
import { createListenerSet } from './createListenerSet';

export interface FakeDeviceLocale extends DeviceLocale {
  setPreferences(changes: Partial<LocalePreferences>): void;
}

/** Reads `language`, `timezone`, `clock=12`, `firstWeekday`, `decimalSeparator` and `currency`. */
export function createFakeDeviceLocale(parameters: PreviewParameters): FakeDeviceLocale {
  const { subscribe, notify } = createListenerSet();
  let preferences: LocalePreferences = {
    languageCodes: [parameters.language ?? 'en'],
    timezone: parameters.timezone ?? 'Europe/London',
    uses24HourClock: parameters.clock !== '12',
    firstWeekday: Number(parameters.firstWeekday ?? 1),
    decimalSeparator: parameters.decimalSeparator ?? '.',
    currencyCode: parameters.currency ?? 'GBP',
  };
  return {
    getPreferences: () => preferences,
    getUtcOffsetMinutes: (instantMs) => getUtcOffsetMinutes(instantMs, preferences.timezone),
    setPreferences(changes) {
      preferences = { ...preferences, ...changes };
      notify();
    },
    subscribe,
  };
}
