import type { HapticFeedback, HapticStyle } from '../../src/domain/services/HapticFeedback';

export interface FakeHapticFeedback extends HapticFeedback {
  pulses: HapticStyle[];
}

export function createFakeHapticFeedback(): FakeHapticFeedback {
  const pulses: HapticStyle[] = [];
  return { pulses, pulse: (style) => void pulses.push(style) };
}
