import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { reflectionFormSchema } from '../../../core/habits/weeklyReflection';
import type { DateRange } from '../../../core/time/isoDate';
import { saveWeeklyReflection } from '../../../domain/habits/saveWeeklyReflection';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { formatWeek } from './formatWeek';

export interface WeekReflection {
  week: DateRange;
  text: string;
}

export function ReflectionSheet({
  week,
  text,
  onClose,
}: WeekReflection & { onClose: () => void }): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const showSnackbar = useShowSnackbar();
  const saveReflection = useDomainAction(saveWeeklyReflection);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reflectionFormSchema),
    defaultValues: { text },
  });

  async function submitReflection(fields: { text: string }): Promise<void> {
    if (!(await saveReflection(week.start, fields.text))) return;
    onClose();
    if (text === '' || fields.text !== '') return;
    showSnackbar({
      message: t('habits.reflection.removed'),
      onUndo: () => saveReflection(week.start, text),
    });
  }

  return (
    <FormSheet
      title={t('habits.reflection.title')}
      subtitle={formatWeek(formatters, week)}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitReflection)()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="text"
        label={t('habits.reflection.field')}
        placeholder={t('habits.reflection.prompt')}
      />
    </FormSheet>
  );
}
