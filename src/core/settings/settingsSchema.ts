import { z } from 'zod';

import { TIME_NAMES } from '../prayer/prayerNames';
import { isKnownTimezone } from '../time/getUtcOffsetMinutes';

export const CALCULATION_METHODS = [
  'MWL',
  'ISNA',
  'EGYPT',
  'UMM_AL_QURA',
  'KARACHI',
  'SAUDI_ARABIA',
  'MOONSIGHTING_COMMITTEE',
  'TURKEY',
  'DUBAI',
  'QATAR',
  'KUWAIT',
  'SINGAPORE',
  'MALAYSIA',
  'INDONESIA',
  'TEHRAN',
  'CUSTOM',
] as const;
export const ASR_METHODS = ['STANDARD', 'HANAFI'] as const;
/** `WHEN_UNREACHED` estimates only on days without the angle; the others are year-round bounds. */
export const HIGH_LATITUDE_RULES = [
  'WHEN_UNREACHED',
  'SEVENTH_OF_NIGHT',
  'MIDDLE_OF_NIGHT',
  'TWILIGHT_ANGLE',
] as const;
export const TRANSLATION_IDS = [
  'en-pickthall',
  'en-itani',
  'en-yusufali',
  'ur-kanzuliman',
  'none',
] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'ar'] as const;

export const MAX_OFFSET_MINUTES = 60;
export const MAX_HIJRI_ADJUST_DAYS = 2;
export const MIN_CUSTOM_ANGLE = 10;
export const MAX_CUSTOM_ANGLE = 21;
export const MIN_SUHOOR_ALARM_MINUTES = 10;
export const MAX_SUHOOR_ALARM_MINUTES = 120;

export const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  placeName: z.string(),
  timezone: z.string().refine(isKnownTimezone, 'timezone is not a known IANA identifier'),
  /** ISO 3166-1 alpha-2, or empty if unknown. */
  countryCode: z.string(),
});

const customAngleSchema = z.number().min(MIN_CUSTOM_ANGLE).max(MAX_CUSTOM_ANGLE);

export const settingsSchema = locationSchema.extend({
  /** Null, like `longitude`, until the user sets a location. */
  latitude: locationSchema.shape.latitude.nullable(),
  longitude: locationSchema.shape.longitude.nullable(),
  method: z.enum(CALCULATION_METHODS),
  customFajrAngle: customAngleSchema,
  customIshaAngle: customAngleSchema,
  asr: z.enum(ASR_METHODS),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  offsets: z.record(z.enum(TIME_NAMES), z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES)),
  hijriAdjust: z.int().min(-MAX_HIJRI_ADJUST_DAYS).max(MAX_HIJRI_ADJUST_DAYS),
  translationId: z.enum(TRANSLATION_IDS),
  widgetTheme: z.string(),
  adhanSilent: z.boolean(),
  ramadanMode: z.boolean(),
  /** Minutes before Fajr, or null if the suhoor alarm is off. */
  suhoorAlarmMinutes: z
    .int()
    .min(MIN_SUHOOR_ALARM_MINUTES)
    .max(MAX_SUHOOR_ALARM_MINUTES)
    .nullable(),
  supporter: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Location = z.infer<typeof locationSchema>;
export type LocatedSettings = Settings & Location;
/** The settings that decide how dates and times read. */
export type DisplaySettings = Pick<Settings, 'language' | 'timezone' | 'latitude' | 'hijriAdjust'>;
export type Coordinates = Pick<Location, 'latitude' | 'longitude'>;
export type CalculationMethod = Settings['method'];
export type AsrMethod = Settings['asr'];
export type HighLatitudeRule = Settings['highLatitudeRule'];

export function hasLocation(settings: Settings): settings is LocatedSettings {
  return settings.latitude !== null && settings.longitude !== null;
}
