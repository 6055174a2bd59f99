import type { SampleWriter } from '../dev/samples/createSampleWriter';
import type { RamadanRecords } from '../src/core/ramadan/ramadanPeriod';
import type { FastStatus } from '../src/core/ramadan/ramadanSchemas';
import { fastLogCollection, moonSightingCollection } from '../src/data/collections/ramadan';

export interface RecordOptions {
  hijriAdjust?: number;
  statuses?: Record<string, FastStatus>;
  /** Whether the month ended, by the date of the evening. */
  answers?: Record<string, boolean>;
}

function createId(date: string) {
  return `00000000-0000-4000-8000-0000${date.replaceAll('-', '')}`;
}

export function createRecords({
  hijriAdjust = 0,
  statuses = {},
  answers = {},
}: RecordOptions = {}) {
  return {
    hijriAdjust,
    fastLogs: Object.entries(statuses).map(([date, status]) => ({
      id: createId(date),
      date,
      status,
    })),
    sightings: Object.entries(answers).map(([date, hasMonthEnded]) => ({
      id: createId(date),
      date,
      hasMonthEnded,
    })),
  } satisfies RamadanRecords;
}

/** Returns a `seed` for `createTestServices` and `renderApp`. */
export function createRamadanSeed(options: RecordOptions) {
  const { fastLogs, sightings } = createRecords(options);
  return (writer: SampleWriter) => {
    writer.addRecords(fastLogCollection, fastLogs);
    writer.addRecords(moonSightingCollection, sightings);
  };
}
