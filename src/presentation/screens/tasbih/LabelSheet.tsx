import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { TasbihCounter } from '../../../core/tasbih/tasbihCounters';
import { labelFormSchema } from '../../../core/tasbih/tasbihSchema';
import {
  addCustomCounter,
  deleteCustomCounter,
  saveCustomCounter,
} from '../../../domain/tasbih/customCounters';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface LabelSheetProps {
  /** Undefined adds a counter. */
  counter: TasbihCounter | undefined;
  onClose: () => void;
}

export function LabelSheet({ counter, onClose }: LabelSheetProps): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const addCounter = useDomainAction(addCustomCounter);
  const saveCounter = useDomainAction(saveCustomCounter);
  const deleteCounter = useDomainAction(deleteCustomCounter);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: counter?.label ?? '' },
  });

  async function submitLabel({ label }: { label: string }): Promise<void> {
    if (await (counter ? saveCounter({ ...counter, label }) : addCounter(label))) onClose();
  }

  async function deleteWithUndo(deletedCounter: TasbihCounter): Promise<void> {
    if (!(await deleteCounter(deletedCounter.key))) return;
    onClose();
    showSnackbar({
      message: t('tasbih.phrases.deleted'),
      onUndo: () => saveCounter(deletedCounter),
    });
  }

  return (
    <FormSheet
      title={t(counter ? 'tasbih.label.editTitle' : 'tasbih.label.addTitle')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitLabel)()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!counter}
        control={control}
        name="label"
        label={t('tasbih.label.field')}
      />
      {counter && (
        <Button
          variant="danger"
          icon="trash-can"
          label={t('common.actions.delete')}
          onPress={() => deleteWithUndo(counter)}
        />
      )}
    </FormSheet>
  );
}
