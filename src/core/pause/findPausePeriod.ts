import type { IsoDate } from '../time/isoDate';
import type { PausePeriod } from './pausePeriodSchema';

/** Returns the period that covers `date`, and that pauses `target` if one is given. */
export function findPausePeriod(
  periods: readonly PausePeriod[],
  date: IsoDate,
  target?: 'pausesReminders' | 'pausesHabits',
): PausePeriod | undefined {
  return periods.find(
    (period) =>
      period.startDate <= date &&
      (period.endDate === null || date <= period.endDate) &&
      (target === undefined || period[target]),
  );
}

/** Returns the period that covers `today`, or else one that starts later. */
export function findUnfinishedPausePeriod(
  periods: readonly PausePeriod[],
  today: IsoDate,
): PausePeriod | undefined {
  return findPausePeriod(periods, today) ?? periods.find(({ startDate }) => startDate > today);
}
