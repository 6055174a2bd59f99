import type { SampleContext } from './SampleContext';

export function addHabitsSamples(_context: SampleContext): void {}
