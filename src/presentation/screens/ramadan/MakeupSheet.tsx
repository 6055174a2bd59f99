import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { createMakeupFormSchema, type MakeupInput } from '../../../core/ramadan/makeupFormSchemas';
import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { logMakeupFast } from '../../../domain/ramadan/logMakeupFast';
import { DateTimeField } from '../../components/DateTimeField';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useShowSnackbar } from '../../components/Snackbar';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface MakeupSheetProps {
  records: RamadanRecords;
  makeupCount: number;
  onClose: () => void;
}

export function MakeupSheet({ records, makeupCount, onClose }: MakeupSheetProps): ReactElement {
  const { t, formatHijriDate } = useFormatters();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const logFast = useDomainAction(logMakeupFast);
  // At a count of 0, the fast would otherwise cancel a day that is missed later.
  const requiresOwedDays = makeupCount === 0;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMakeupFormSchema(today, records, requiresOwedDays)),
    defaultValues: { date: today, owedDayCount: '' },
  });
  const { field, fieldState } = useController({ control, name: 'date' });

  async function submitFast(input: MakeupInput): Promise<void> {
    if (!(await logFast(input))) return;
    onClose();
    showSnackbar({ message: t('ramadan.makeup.logged') });
  }

  return (
    <FormSheet
      title={t('ramadan.makeup.log')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitFast)()}
      onClose={onClose}
    >
      {requiresOwedDays && (
        <>
          <Notice message={t('ramadan.makeup.owedExplanation')} />
          <FormTextField
            control={control}
            name="owedDayCount"
            inputMode="numeric"
            label={t('ramadan.makeup.owedField')}
          />
        </>
      )}
      <DateTimeField
        mode="date"
        label={t('ramadan.makeup.date')}
        hint={formatHijriDate(field.value)}
        error={fieldState.error && t(fieldState.error.message as ParseKeys)}
        value={field.value}
        initialValue={today}
        maximumDate={today}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
