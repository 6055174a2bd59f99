import type { ReactElement } from 'react';

import { SheetRow } from '../../components/SheetRow';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { PauseSheet } from './PauseSheet';
import { useUnfinishedPause } from './useUnfinishedPause';

export function PauseRow(): ReactElement {
  const { t, formatDate } = useFormatters();
  const today = useToday();
  const period = useUnfinishedPause();

  function formatStatus(): string {
    if (!period) return t('pause.status.off');
    if (period.startDate > today) {
      return t('pause.status.upcoming', { date: formatDate(period.startDate, 'medium') });
    }
    if (period.endDate === null) return t('pause.status.open');
    return t('pause.status.through', { date: formatDate(period.endDate, 'medium') });
  }

  return (
    <SheetRow
      icon="pause"
      title={t('pause.title')}
      subtitle={formatStatus()}
      renderSheet={(onClose) => <PauseSheet period={period} onClose={onClose} />}
    />
  );
}
