import { CalculationMethod as AdhanMethod, CalculationParameters, Rounding } from 'adhan';

import type { CalculationMethod, Settings } from '../settings/settingsSchema';

export type MethodSettings = Pick<Settings, 'method' | 'customFajrAngle' | 'customIshaAngle'>;

/** Exactly one of `ishaAngle` and `ishaIntervalMinutes` is null. */
export interface MethodAngles {
  fajrAngle: number;
  ishaAngle: number | null;
  ishaIntervalMinutes: number | null;
}

/** Replaces `ishaIntervalMinutes` of `SAUDI_ARABIA` on each evening before a fast of Ramadan. */
export const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

function createAngleParameters(fajrAngle: number, ishaAngle: number): CalculationParameters {
  return new CalculationParameters('Other', fajrAngle, ishaAngle);
}

function createMalaysiaParameters(): CalculationParameters {
  const parameters = createAngleParameters(18, 18);
  parameters.methodAdjustments = { fajr: 2, sunrise: -1, dhuhr: 2, asr: 2, maghrib: 2, isha: 2 };
  return parameters;
}

function createIndonesiaParameters(): CalculationParameters {
  const parameters = createAngleParameters(20, 18);
  parameters.methodAdjustments = { fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 };
  parameters.rounding = Rounding.Up;
  return parameters;
}

const PARAMETER_FACTORIES: Record<
  CalculationMethod,
  (settings: MethodSettings) => CalculationParameters
> = {
  // adhan's presets for these four add a minute to Dhuhr, so only their angles are used.
  MWL: () => createAngleParameters(18, 17),
  ISNA: () => createAngleParameters(15, 15),
  EGYPT: () => createAngleParameters(19.5, 17.5),
  KARACHI: () => createAngleParameters(18, 18),
  UMM_AL_QURA: AdhanMethod.UmmAlQura,
  SAUDI_ARABIA: AdhanMethod.UmmAlQura,
  MOONSIGHTING_COMMITTEE: AdhanMethod.MoonsightingCommittee,
  TURKEY: AdhanMethod.Turkey,
  DUBAI: AdhanMethod.Dubai,
  QATAR: AdhanMethod.Qatar,
  KUWAIT: AdhanMethod.Kuwait,
  SINGAPORE: AdhanMethod.Singapore,
  TEHRAN: AdhanMethod.Tehran,
  MALAYSIA: createMalaysiaParameters,
  INDONESIA: createIndonesiaParameters,
  CUSTOM: (settings) => createAngleParameters(settings.customFajrAngle, settings.customIshaAngle),
};

/** Returns a new object on every call, so the caller may modify it. */
export function createMethodParameters(settings: MethodSettings): CalculationParameters {
  return PARAMETER_FACTORIES[settings.method](settings);
}

export function getMethodAngles(settings: MethodSettings): MethodAngles {
  const { fajrAngle, ishaAngle, ishaInterval } = createMethodParameters(settings);
  return ishaInterval > 0
    ? { fajrAngle, ishaAngle: null, ishaIntervalMinutes: ishaInterval }
    : { fajrAngle, ishaAngle, ishaIntervalMinutes: null };
}
