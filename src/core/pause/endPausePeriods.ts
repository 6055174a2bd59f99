import { addDays, type IsoDate } from '../time/isoDate';
import { isPausedOn } from './findPausePeriod';
import type { PausePeriod } from './pausePeriodSchema';

/** Ends each period that covers `today` on the previous date, or removes it if it began today. */
export function endPausePeriods(periods: readonly PausePeriod[], today: IsoDate): PausePeriod[] {
  return periods.flatMap((period) => {
    if (!isPausedOn(period, today)) return period;
    return period.startDate === today ? [] : { ...period, endDate: addDays(today, -1) };
  });
}
