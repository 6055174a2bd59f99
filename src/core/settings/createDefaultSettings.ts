import type { Settings } from './settingsSchema';

export function createDefaultSettings(): Settings {
  return {
    latitude: null,
    longitude: null,
    placeName: '',
    timezone: 'UTC',
    countryCode: '',
    method: 'MWL',
    customFajrAngle: 18,
    customIshaAngle: 17,
    asr: 'STANDARD',
    highLatitudeRule: 'WHEN_UNREACHED',
    offsets: { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
    hijriAdjust: 0,
    translationId: 'en-pickthall',
    widgetTheme: 'garden',
    adhanSilent: false,
    ramadanMode: false,
    suhoorAlarmMinutes: null,
    supporter: false,
    theme: 'system',
    language: 'system',
  };
}
