import { INTERVAL_TIME_NAMES, type PlannerSlot } from '../../core/planner/intervals';
import type { Formatters } from '../i18n/createFormatters';

/** With `plannerDate`, Friday's Dhuhr reads Jumu'ah. */
export function formatInterval(
  { t, formatTimeName }: Formatters,
  { plannerDate, interval }: Partial<PlannerSlot> & Pick<PlannerSlot, 'interval'>,
): string {
  const { start, end } = INTERVAL_TIME_NAMES[interval];
  return t('planner.intervalName', {
    start: formatTimeName(start, plannerDate),
    end: formatTimeName(end, plannerDate),
  });
}
