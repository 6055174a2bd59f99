import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { countFormSchema } from '../../../core/habits/habitEntrySchema';
import type { Habit } from '../../../core/habits/habitSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { updateHabitEntry } from '../../../domain/habits/updateHabitEntry';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

export interface CheckIn {
  habit: Habit;
  date: IsoDate;
  value: number;
  /** The target that applies on `date`. */
  target: number;
}

export function CountSheet({
  habit,
  date,
  value,
  target,
  onClose,
}: CheckIn & { onClose: () => void }): ReactElement {
  const { t, formatDate, formatInteger } = useFormatters();
  const updateEntry = useDomainAction(updateHabitEntry);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(countFormSchema),
    defaultValues: { value: value === 0 ? '' : String(value) },
  });

  function submitCount(): Promise<void> {
    return handleSubmit(async (fields) => {
      if (await updateEntry(habit, date, () => fields.value)) onClose();
    })();
  }

  return (
    <FormSheet
      isUserText
      title={habit.name}
      subtitle={formatDate(date, 'full')}
      isDirty={formState.isDirty}
      onSubmit={submitCount}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="value"
        inputMode="numeric"
        placeholder="0"
        label={t('habits.count.field')}
        hint={t('habits.count.hint', { target: formatInteger(target) })}
        onSubmitEditing={submitCount}
      />
    </FormSheet>
  );
}
