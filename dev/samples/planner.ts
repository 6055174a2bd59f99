import type { SampleContext } from './SampleContext';

export function addPlannerSamples(_context: SampleContext): void {}
