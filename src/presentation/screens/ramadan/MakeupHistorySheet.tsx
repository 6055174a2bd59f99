import { useState, type ReactElement } from 'react';

import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import type { IsoDate } from '../../../core/time/isoDate';
import { setFastStatus } from '../../../domain/ramadan/setFastStatus';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

const PAGE_SIZE = 12;

interface MakeupHistorySheetProps {
  records: RamadanRecords;
  onClose: () => void;
}

export function MakeupHistorySheet({ records, onClose }: MakeupHistorySheetProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const saveStatus = useDomainAction(setFastStatus);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const dates = records.fastLogs
    .filter(({ status }) => status === 'MAKEUP_DONE')
    .map(({ date }) => date)
    .sort()
    .reverse();

  async function deleteFast(date: IsoDate): Promise<void> {
    if (!(await saveStatus(date, undefined))) return;
    showSnackbar({
      message: t('ramadan.makeup.deleted'),
      onUndo: () => saveStatus(date, 'MAKEUP_DONE'),
    });
  }

  return (
    <Sheet title={t('ramadan.makeup.history')} onClose={onClose}>
      <ListCard>
        {dates.slice(0, visibleCount).map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, 'full')}
            subtitle={formatHijriDate(date)}
            trailing={
              <IconButton
                icon="trash-can"
                variant="plain"
                color="textSecondary"
                label={t('ramadan.makeup.delete', { date: formatDate(date, 'long') })}
                onPress={() => deleteFast(date)}
              />
            }
          />
        ))}
      </ListCard>
      {dates.length > visibleCount && (
        <Button
          variant="text"
          label={t('ramadan.makeup.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
