import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { targetFormSchema } from '../../../core/tasbih/tasbihSchema';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';

interface TargetSheetProps {
  initialText: string;
  /** Resolves to whether `target` was saved. */
  onSave: (target: number) => Promise<boolean>;
  onClose: () => void;
}

export function TargetSheet({ initialText, onSave, onClose }: TargetSheetProps): ReactElement {
  const { t } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(targetFormSchema),
    defaultValues: { target: initialText },
  });

  async function submitTarget({ target }: { target: number }): Promise<void> {
    if (await onSave(target)) onClose();
  }

  return (
    <FormSheet
      title={t('tasbih.target.customTitle')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitTarget)()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="target"
        inputMode="numeric"
        label={t('tasbih.target.title')}
        hint={t('tasbih.target.hint')}
        onSubmitEditing={() => handleSubmit(submitTarget)()}
      />
    </FormSheet>
  );
}
