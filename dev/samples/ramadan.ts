import type { SampleContext } from './SampleContext';

export function addRamadanSamples(_context: SampleContext): void {}
