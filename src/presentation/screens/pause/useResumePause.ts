import type { PausePeriod } from '../../../core/pause/pausePeriodSchema';
import { endPause, savePausePeriod } from '../../../domain/pause/pauseActions';
import { useShowSnackbar } from '../../components/Snackbar';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that ends the current pause and offers to restore `period`. */
export function useResumePause(): (period: PausePeriod) => Promise<void> {
  const { t } = useFormatters();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const endCurrentPause = useDomainAction(endPause);
  const savePeriod = useDomainAction(savePausePeriod);
  return async (period) => {
    if (!(await endCurrentPause(today))) return;
    showSnackbar({ message: t('pause.resumed'), onUndo: () => savePeriod(period) });
  };
}
