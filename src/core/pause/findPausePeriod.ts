import type { IsoDate } from '../time/isoDate';
import type { PauseFields, PausePeriod } from './pausePeriodSchema';

export function isPausedOn({ startDate, endDate }: PauseFields, date: IsoDate): boolean {
  return startDate <= date && (endDate === null || date <= endDate);
}

/** Returns the period that covers `date`, and that pauses `target` if one is given. */
export function findPausePeriod(
  periods: readonly PausePeriod[],
  date: IsoDate,
  target?: 'pausesReminders' | 'pausesHabits',
): PausePeriod | undefined {
  return periods.find(
    (period) => isPausedOn(period, date) && (target === undefined || period[target]),
  );
}

/** Returns the period that covers `today`, or else one that starts later. */
export function findUnfinishedPausePeriod(
  periods: readonly PausePeriod[],
  today: IsoDate,
): PausePeriod | undefined {
  return findPausePeriod(periods, today) ?? periods.find(({ startDate }) => startDate > today);
}
