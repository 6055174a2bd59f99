import type { HabitSchedule } from '../../../core/habits/habitSchema';
import { useOrderedWeekdays } from '../../components/WeekdayPicker';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that formats a schedule as "Every day" or "8 a day · Mon, Wed". */
export function useFormatSchedule(): (schedule: Omit<HabitSchedule, 'archived'>) => string {
  const { t, formatWeekday, formatInteger } = useFormatters();
  const orderedWeekdays = useOrderedWeekdays();
  return ({ type, target, weekdays }) => {
    const isDaily = weekdays.length === orderedWeekdays.length;
    const weekdayText = isDaily
      ? t('habits.everyDay')
      : orderedWeekdays
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
          .join(t('common.listSeparator'));
    if (type === 'BOOL') return weekdayText;
    const targetText = t('habits.dailyTarget', { target: formatInteger(target) });
    return isDaily ? targetText : `${targetText} · ${weekdayText}`;
  };
}
