import { useState, type ReactElement } from 'react';

import type { Habit } from '../../../core/habits/habitSchema';
import { deleteHabit } from '../../../domain/habits/deleteHabit';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface DeleteHabitButtonProps {
  habit: Habit;
  onDeleted: () => void;
}

export function DeleteHabitButton({ habit, onDeleted }: DeleteHabitButtonProps): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const deleteWithEntries = useDomainAction(deleteHabit);
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    const isDeleted = await deleteWithEntries(habit);
    setStatus('idle');
    if (!isDeleted) return;
    onDeleted();
    showSnackbar({ message: t('habits.deletion.done', { name: habit.name }) });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can"
        label={t('common.actions.delete')}
        isBusy={status === 'deleting'}
        onPress={() => setStatus('confirming')}
        className="grow"
      />
      {status === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title={t('habits.deletion.title', { name: habit.name })}
          message={t('habits.deletion.message')}
          confirmLabel={t('common.actions.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
