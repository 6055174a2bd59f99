import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { findPrayerByTimeName, type TimeName } from '../../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { prayerLogCollection } from '../../../data/collections/today';
import { setPrayerMarked } from '../../../domain/prayer/setPrayerMarked';
import type { PrayerMark } from '../../components/PrayerTimeStrip';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

/** Returns a lookup of each prayer's mark on `date`. It gives none for sunrise, or while loading. */
export function usePrayerMarks(
  date: IsoDate,
  settings: LocatedSettings,
): (timeName: TimeName) => PrayerMark | undefined {
  const { t, formatTime, formatTimeName } = useFormatters();
  const { clock, hapticFeedback } = useServices();
  const showSnackbar = useShowSnackbar();
  const saveMark = useDomainAction(setPrayerMarked);
  const logs = useRecords(prayerLogCollection, { start: date, end: date });

  return (timeName) => {
    const prayer = findPrayerByTimeName(timeName);
    if (!prayer || !logs) return undefined;
    const isMarked = logs.some((log) => log.prayer === prayer && log.prayed);
    return {
      isMarked,
      onToggle() {
        const startMs = calculatePrayerTimes(date, settings)[timeName];
        if (!isMarked && clock.getNowMs() < startMs) {
          const name = formatTimeName(timeName, date);
          showSnackbar({ message: t('today.notBegun', { name, time: formatTime(startMs) }) });
          return;
        }
        hapticFeedback.pulse('light');
        void saveMark({ date, prayer, prayed: !isMarked });
      },
    };
  };
}
