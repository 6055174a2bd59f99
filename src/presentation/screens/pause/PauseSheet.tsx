import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { isPausedOn } from '../../../core/pause/findPausePeriod';
import {
  pauseFormSchema,
  type PauseFields,
  type PausePeriod,
} from '../../../core/pause/pausePeriodSchema';
import { deletePausePeriod, savePausePeriod } from '../../../domain/pause/pauseActions';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { useShowSnackbar } from '../../components/Snackbar';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { PauseFormFields } from './PauseFormFields';
import { useResumePause } from './useResumePause';

interface PauseSheetProps {
  /** Undefined starts a new pause. */
  period: PausePeriod | undefined;
  onClose: () => void;
}

function EndPauseButton({
  period,
  onClose,
}: PauseSheetProps & { period: PausePeriod }): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const savePeriod = useDomainAction(savePausePeriod);
  const deletePeriod = useDomainAction(deletePausePeriod);
  const resumePause = useResumePause();
  const isCurrent = isPausedOn(period, useToday());

  async function removePause(): Promise<void> {
    if (!(await deletePeriod(period))) return;
    showSnackbar({ message: t('pause.removed'), onUndo: () => savePeriod(period) });
  }

  return (
    <Button
      variant={isCurrent ? 'tonal' : 'outline'}
      icon={isCurrent ? 'play' : 'trash-can'}
      label={t(isCurrent ? 'pause.resume' : 'pause.remove')}
      onPress={() => {
        onClose();
        void (isCurrent ? resumePause(period) : removePause());
      }}
    />
  );
}

export function PauseSheet({ period, onClose }: PauseSheetProps): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const savePeriod = useDomainAction(savePausePeriod);
  const {
    startDate = today,
    endDate = null,
    pausesReminders = true,
    pausesHabits = true,
  } = period ?? {};
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pauseFormSchema),
    defaultValues: { startDate, endDate, pausesReminders, pausesHabits },
  });

  async function submitPause(fields: PauseFields): Promise<void> {
    if (!(await savePeriod({ ...fields, id: period?.id }))) return;
    onClose();
    // Only a current pause has a notice, so nothing else would confirm an earlier or later one.
    if (!isPausedOn(fields, today)) showSnackbar({ message: t('pause.saved') });
  }

  return (
    <FormSheet
      title={t('pause.title')}
      subtitle={t('pause.subtitle')}
      submitLabel={period ? undefined : t('pause.start')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitPause)()}
      onClose={onClose}
    >
      <PauseFormFields control={control} />
      {period && <EndPauseButton period={period} onClose={onClose} />}
    </FormSheet>
  );
}
