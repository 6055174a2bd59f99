import type { SampleContext } from './SampleContext';

export function addTasbihSamples(_context: SampleContext): void {}
