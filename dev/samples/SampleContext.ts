import type { IsoDate } from '../../src/core/time/isoDate';
import type { PreviewParameters } from '../PreviewParameters';
import type { SampleWriter } from './createSampleWriter';

export interface SampleContext extends SampleWriter {
  today: IsoDate;
  /** The dates to fill, oldest first and ending with `today`: one week or ten years. */
  dates: IsoDate[];
  parameters: PreviewParameters;
}
