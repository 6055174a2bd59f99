import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { habitFormSchema, type Habit, type HabitFields } from '../../../core/habits/habitSchema';
import { addHabit, updateHabit } from '../../../domain/habits/saveHabit';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { useShowSnackbar } from '../../components/Snackbar';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { DeleteHabitButton } from './DeleteHabitButton';
import { HabitFormFields } from './HabitFormFields';

interface HabitSheetProps {
  /** A stored habit to edit, or the initial fields of a new one. */
  draft: Habit | HabitFields;
  onClose: () => void;
}

export function HabitSheet({ draft, onClose }: HabitSheetProps): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const saveNewHabit = useDomainAction(addHabit);
  const saveChanges = useDomainAction(updateHabit);
  const habit = 'id' in draft ? draft : undefined;
  const { name, icon, type, weekdays } = draft;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: { name, icon, type, weekdays, target: String(draft.target) },
  });

  async function submitHabit(fields: HabitFields): Promise<void> {
    if (await (habit ? saveChanges(habit.id, fields, today) : saveNewHabit(fields, today))) {
      onClose();
    }
  }

  /** Also saves the form's `fields`, so that archiving discards no edit. */
  async function toggleArchived({ id, archived }: Habit, fields: HabitFields): Promise<void> {
    if (!(await saveChanges(id, { ...fields, archived: !archived }, today))) return;
    onClose();
    showSnackbar({
      message: t(`habits.form.${archived ? 'restored' : 'archived'}`, { name: fields.name }),
      onUndo: () => saveChanges(id, { archived }, today),
    });
  }

  return (
    <FormSheet
      title={t(habit ? 'habits.form.editTitle' : 'habits.form.addTitle')}
      subtitle={habit && t('habits.form.editNote')}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitHabit)()}
      onClose={onClose}
    >
      <HabitFormFields control={control} shouldFocusName={name === ''} />
      {habit && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            variant="outline"
            icon={habit.archived ? 'box-open' : 'box-archive'}
            label={t(habit.archived ? 'habits.form.restore' : 'habits.form.archive')}
            onPress={() => handleSubmit((fields) => toggleArchived(habit, fields))()}
            className="grow"
          />
          <DeleteHabitButton habit={habit} onDeleted={onClose} />
        </View>
      )}
    </FormSheet>
  );
}
