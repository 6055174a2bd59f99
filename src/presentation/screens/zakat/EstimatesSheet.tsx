import { useState, type ReactElement } from 'react';

import { calculateZakat } from '../../../core/zakat/calculateZakat';
import type { ZakatEstimate } from '../../../core/zakat/zakatSchema';
import { deleteZakatEstimate, restoreZakatEstimate } from '../../../domain/zakat/zakatActions';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { Breakdown } from './Breakdown';
import { useEstimates } from './useEstimates';
import { useMoneyFormatters } from './useMoneyFormatters';

interface EstimatesSheetProps {
  onReuse: (estimate: ZakatEstimate) => void;
  onClose: () => void;
}

export function EstimatesSheet({ onReuse, onClose }: EstimatesSheetProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const { formatMoney } = useMoneyFormatters();
  const showSnackbar = useShowSnackbar();
  const deleteEstimate = useDomainAction(deleteZakatEstimate);
  const restoreEstimate = useDomainAction(restoreZakatEstimate);
  const estimates = useEstimates();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = estimates.find(({ estimate }) => estimate.id === selectedId);

  async function deleteWithUndo(estimate: ZakatEstimate): Promise<void> {
    setSelectedId(null);
    if (!(await deleteEstimate(estimate))) return;
    showSnackbar({
      message: t('zakat.estimates.deleted'),
      onUndo: () => restoreEstimate(estimate),
    });
  }

  function getTitle(estimate: ZakatEstimate): string {
    return calculateZakat(estimate).isDue
      ? formatMoney(estimate.result, estimate.currency)
      : t('zakat.result.belowNisab');
  }

  return (
    <>
      <Sheet title={t('zakat.estimates.title')} onClose={onClose}>
        {estimates.length === 0 ? (
          <EmptyState icon="clock-rotate-left" message={t('zakat.estimates.empty')} />
        ) : (
          <ListCard>
            {estimates.map(({ estimate, date }) => (
              <ListRow
                key={estimate.id}
                title={getTitle(estimate)}
                subtitle={`${formatDate(date, 'long')} · ${formatHijriDate(date).replaceAll(' ', '\u00A0')}`}
                onPress={() => setSelectedId(estimate.id)}
              />
            ))}
          </ListCard>
        )}
      </Sheet>
      {selected && (
        <Sheet
          title={formatDate(selected.date, 'long')}
          subtitle={formatHijriDate(selected.date)}
          onClose={() => setSelectedId(null)}
        >
          <Breakdown input={selected.estimate} />
          <Button
            label={t('zakat.estimates.reuse')}
            onPress={() => {
              onReuse(selected.estimate);
              onClose();
            }}
          />
          <Button
            variant="danger"
            label={t('common.actions.delete')}
            onPress={() => deleteWithUndo(selected.estimate)}
          />
        </Sheet>
      )}
    </>
  );
}
