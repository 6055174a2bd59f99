import { useState, type ReactElement } from 'react';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import { createDefaultSettings } from '../../../core/settings/createDefaultSettings';
import { isFastShortened } from '../../../core/settings/isFastShortened';
import { hasLocation, MAX_OFFSET_MINUTES } from '../../../core/settings/settingsSchema';
import { formatSignedNumber } from '../../../core/text/formatSignedNumber';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormSheet } from '../../components/FormSheet';
import { Footnote } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { StepperRow } from './StepperRow';

export function OffsetsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, formatTime, formatTimeName } = useFormatters();
  const settings = useSettings();
  const today = useToday();
  const saveSettings = useDomainAction(updateSettings);
  const [offsets, setOffsets] = useState(settings.offsets);
  const [isConfirming, setIsConfirming] = useState(false);
  const times = hasLocation(settings)
    ? calculatePrayerTimes(today, { ...settings, offsets })
    : null;

  async function saveOffsets(): Promise<void> {
    if (await saveSettings({ offsets })) onClose();
  }

  async function submitOffsets(): Promise<void> {
    if (isFastShortened(settings.offsets, offsets)) setIsConfirming(true);
    else await saveOffsets();
  }

  return (
    <>
      <FormSheet
        title={t('settings.offsets.title')}
        isDirty={TIME_NAMES.some((timeName) => offsets[timeName] !== settings.offsets[timeName])}
        onSubmit={submitOffsets}
        onClose={onClose}
      >
        <Footnote>{t('settings.offsets.message')}</Footnote>
        <ListCard>
          {TIME_NAMES.map((timeName) => (
            <StepperRow
              key={timeName}
              subtitle={times ? formatTime(times[timeName]) : undefined}
              label={formatTimeName(timeName)}
              value={offsets[timeName]}
              valueText={`${formatSignedNumber(offsets[timeName])} ${t('common.time.minuteUnit')}`}
              min={-MAX_OFFSET_MINUTES}
              max={MAX_OFFSET_MINUTES}
              onChange={(minutes) => setOffsets({ ...offsets, [timeName]: minutes })}
            />
          ))}
        </ListCard>
        <Button
          variant="text"
          label={t('settings.offsets.reset')}
          isDisabled={TIME_NAMES.every((timeName) => offsets[timeName] === 0)}
          onPress={() => setOffsets(createDefaultSettings().offsets)}
          className="-my-2"
        />
      </FormSheet>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.offsets.confirmTitle')}
          message={t('settings.offsets.confirmMessage')}
          confirmLabel={t('settings.offsets.confirm')}
          onConfirm={saveOffsets}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
