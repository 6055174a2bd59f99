import type { ReactElement } from 'react';

import { MAX_HIJRI_ADJUST_DAYS } from '../../../core/settings/settingsSchema';
import { formatSignedNumber } from '../../../core/text/formatSignedNumber';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

export function HijriAdjustSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const { hijriAdjust } = useSettings();
  const today = useToday();
  const saveSettings = useDomainAction(updateSettings);
  return (
    <Sheet title={t('settings.hijri.title')} onClose={onClose}>
      <Card className="items-center gap-1">
        <Text variant="caption" color="textSecondary">
          {formatDate(today, 'full')}
        </Text>
        <Text variant="headline" align="center" className="pb-3">
          {formatHijriDate(today)}
        </Text>
        <Stepper
          label={t('settings.hijri.title')}
          value={hijriAdjust}
          valueText={formatSignedNumber(hijriAdjust)}
          min={-MAX_HIJRI_ADJUST_DAYS}
          max={MAX_HIJRI_ADJUST_DAYS}
          onChange={(dayCount) => saveSettings({ hijriAdjust: dayCount })}
        />
      </Card>
      <Footnote>{t('settings.hijri.message')}</Footnote>
    </Sheet>
  );
}
