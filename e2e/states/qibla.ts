import type { ScreenState } from '../support/screenStates';

const KAABA_SETTINGS = JSON.stringify({ latitude: 21.4225, longitude: 39.8262 });

const parametersByState: Record<string, ScreenState['parameters']> = {
  aligned: { heading: '118' },
  'turn-right': { heading: '60' },
  'turn-left': { city: 'newYork', heading: '170' },
  calibration: { heading: '118', fieldStrength: '110' },
  waiting: { heading: 'silent' },
  'no-sensor': { heading: 'unavailable' },
  'no-location': { sample: 'empty', city: 'none' },
  'near-kaaba': { city: 'makkah', fieldStrength: '42' },
  'at-kaaba': { city: 'makkah', settings: KAABA_SETTINGS },
};

export const states: ScreenState[] = Object.entries(parametersByState).map(
  ([name, parameters]) => ({ name, path: 'qibla', parameters }),
);
