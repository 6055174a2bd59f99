import type { AdhkarSession, DhikrCount, DhikrId } from './dhikrCountSchema';

export interface CountedDhikr {
  id: DhikrId;
  repeat: number;
}

export type DhikrCounts = Partial<Record<DhikrId, number>>;

/** `records` must all have one date. */
export function getSessionCounts(records: DhikrCount[], session: AdhkarSession): DhikrCounts {
  return Object.fromEntries(
    records
      .filter((record) => record.session === session)
      .map(({ dhikrId, count }) => [dhikrId, count]),
  );
}

export function isDhikrFinished({ id, repeat }: CountedDhikr, counts: DhikrCounts): boolean {
  return (counts[id] ?? 0) >= repeat;
}

/** Returns the index of the first unfinished dhikr after `previousIndex`, or -1 if none follows. */
export function findNextUnfinishedIndex(
  adhkar: CountedDhikr[],
  counts: DhikrCounts,
  previousIndex = -1,
): number {
  return adhkar.findIndex(
    (dhikr, index) => index > previousIndex && !isDhikrFinished(dhikr, counts),
  );
}

/** Returns true if an unfinished dhikr precedes a finished one. */
export function hasSkippedDhikr(adhkar: CountedDhikr[], counts: DhikrCounts): boolean {
  const firstIndex = findNextUnfinishedIndex(adhkar, counts);
  return (
    firstIndex !== -1 && adhkar.slice(firstIndex).some((dhikr) => isDhikrFinished(dhikr, counts))
  );
}
