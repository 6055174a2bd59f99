import { getUtcDate, MINUTE_MS, type IsoDate } from '../../../core/time/isoDate';
import type { ZakatEstimate } from '../../../core/zakat/zakatSchema';
import { zakatEstimateCollection } from '../../../data/collections/zakat';
import { getDisplayOffsetMinutes } from '../../../domain/time/displayTime';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

export interface DatedEstimate {
  estimate: ZakatEstimate;
  /** The date of `createdAt` at the location. */
  date: IsoDate;
}

/** Returns the saved estimates, newest first. The collection is loaded at start-up. */
export function useEstimates(): DatedEstimate[] {
  const { deviceLocale } = useServices();
  const settings = useSettings();
  const estimates = useRecords(zakatEstimateCollection) ?? [];
  return [...estimates]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse()
    .map((estimate) => {
      const createdAtMs = Date.parse(estimate.createdAt);
      const offsetMinutes = getDisplayOffsetMinutes(deviceLocale, settings, createdAtMs);
      return { estimate, date: getUtcDate(createdAtMs + offsetMinutes * MINUTE_MS) };
    });
}
