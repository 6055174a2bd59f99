import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createEarlierDaysFormSchema } from '../../../core/ramadan/makeupFormSchemas';
import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { updateRamadanState } from '../../../domain/ramadan/updateRamadanState';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface EarlierDaysSheetProps {
  initialCount: number;
  records: RamadanRecords;
  onClose: () => void;
}

export function EarlierDaysSheet(props: EarlierDaysSheetProps): ReactElement {
  const { initialCount, records, onClose } = props;
  const { t } = useFormatters();
  const updateState = useDomainAction(updateRamadanState);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEarlierDaysFormSchema(records)),
    defaultValues: { dayCount: String(initialCount) },
  });

  async function submitDayCount({ dayCount }: { dayCount: number }): Promise<void> {
    if (await updateState({ earlierOwedDayCount: dayCount })) onClose();
  }

  return (
    <FormSheet
      title={t('ramadan.makeup.earlierTitle')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitDayCount)()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="dayCount"
        inputMode="numeric"
        label={t('ramadan.makeup.earlierField')}
        hint={t('ramadan.makeup.earlierHint')}
      />
    </FormSheet>
  );
}
