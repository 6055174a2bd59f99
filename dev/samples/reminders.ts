import type { SampleContext } from './SampleContext';

export function addRemindersSamples(_context: SampleContext): void {}
