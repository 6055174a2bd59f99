import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { intentionFormSchema, MAX_INTENTION_LENGTH } from '../../../core/intention/intentionSchema';
import { countCharacters } from '../../../core/text/countCharacters';
import type { IsoDate } from '../../../core/time/isoDate';
import { saveIntention } from '../../../domain/intention/saveIntention';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface IntentionSheetProps {
  date: IsoDate;
  initialText: string;
  onClose: () => void;
}

export function IntentionSheet({ date, initialText, onClose }: IntentionSheetProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const save = useDomainAction(saveIntention);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(intentionFormSchema),
    defaultValues: { text: initialText },
  });
  const length = countCharacters(useWatch({ control, name: 'text' }));

  async function submitIntention({ text }: { text: string }): Promise<void> {
    if (await save(date, text)) onClose();
  }

  return (
    <FormSheet
      title={t('today.intention.title')}
      subtitle={formatDate(date, 'full')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitIntention)()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="text"
        label={t('today.intention.field')}
        placeholder={t('today.intention.placeholder')}
        hint={t('common.characterCount', { length, limit: MAX_INTENTION_LENGTH })}
      />
    </FormSheet>
  );
}
