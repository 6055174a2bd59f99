import type { SampleContext } from './SampleContext';

export function addQuranSamples(_context: SampleContext): void {}
