import type { SampleContext } from './SampleContext';

export function addJournalSamples(_context: SampleContext): void {}
