import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { PauseFields } from '../../../core/pause/pausePeriodSchema';
import { ListCard } from '../../components/Card';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatters } from '../../hooks/useFormatters';

export function PauseFormFields({ control }: { control: Control<PauseFields> }): ReactElement {
  const { t } = useFormatters();
  // `deps` revalidates the field that shows the error of a rule over two fields.
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const reminders = useController({
    control,
    name: 'pausesReminders',
    rules: { deps: 'pausesHabits' },
  });
  const habits = useController({ control, name: 'pausesHabits' });
  const endError = end.fieldState.error;
  const targetError = habits.fieldState.error;
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('pause.startDate')}
        value={start.field.value}
        initialValue={start.field.value}
        onChange={start.field.onChange}
      />
      <DateTimeField
        mode="date"
        label={t('pause.endDate')}
        placeholder={t('pause.noEndDate')}
        hint={t('pause.endDateHint')}
        error={endError && t(endError.message as ParseKeys)}
        value={end.field.value ?? undefined}
        initialValue={start.field.value}
        minimumDate={start.field.value}
        onChange={end.field.onChange}
        onClear={() => end.field.onChange(null)}
      />
      <Field label={t('pause.targets')} error={targetError && t(targetError.message as ParseKeys)}>
        <ListCard>
          <SwitchRow
            title={t('pause.reminders')}
            subtitle={t('pause.remindersHint')}
            value={reminders.field.value}
            onChange={reminders.field.onChange}
          />
          <SwitchRow
            title={t('pause.habits')}
            subtitle={t('pause.habitsHint')}
            value={habits.field.value}
            onChange={habits.field.onChange}
          />
        </ListCard>
      </Field>
    </>
  );
}
