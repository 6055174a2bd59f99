import type { SampleContext } from './SampleContext';

export function addZakatSamples(_context: SampleContext): void {}
