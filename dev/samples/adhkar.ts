import type { SampleContext } from './SampleContext';

export function addAdhkarSamples(_context: SampleContext): void {}
