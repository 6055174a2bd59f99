import { updateCounter } from '../../../domain/tasbih/updateCounter';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that sets the count of the counter with `key` to 0, and offers undo. */
export function useResetCounter(key: string): () => Promise<void> {
  const { t, formatInteger } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const changeCounter = useDomainAction(updateCounter);
  return async () => {
    const previous = { count: 0 };
    const isReset = await changeCounter(key, ({ count }) => {
      previous.count = count;
      return { count: 0 };
    });
    // A second tap must not replace the undo of the first with one that restores nothing.
    if (!isReset || previous.count === 0) return;
    showSnackbar({
      message: t('tasbih.resetDone', { value: formatInteger(previous.count) }),
      // Adds to the current count, so that taps made since the reset are kept.
      onUndo: () => changeCounter(key, ({ count }) => ({ count: count + previous.count })),
    });
  };
}
