import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  HABIT_TYPES,
  type HabitFields,
  type HabitFormValues,
} from '../../../core/habits/habitSchema';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useFormatters } from '../../hooks/useFormatters';
import { IconPicker } from './IconPicker';

interface HabitFormFieldsProps {
  control: Control<HabitFormValues, unknown, HabitFields>;
  shouldFocusName: boolean;
}

export function HabitFormFields({ control, shouldFocusName }: HabitFormFieldsProps): ReactElement {
  const { t } = useFormatters();
  const { field: type } = useController({ control, name: 'type' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <>
      <FormTextField
        autoFocus={shouldFocusName}
        control={control}
        name="name"
        returnKeyType="done"
        label={t('habits.form.name')}
        placeholder={t('habits.form.namePlaceholder')}
      />
      <Field label={t('habits.form.type')}>
        <SegmentedControl
          label={t('habits.form.type')}
          options={HABIT_TYPES.map((value) => ({ value, label: t(`habits.form.types.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      {type.value === 'COUNT' && (
        <FormTextField
          selectTextOnFocus
          control={control}
          name="target"
          inputMode="numeric"
          label={t('habits.form.target')}
        />
      )}
      <WeekdayPicker
        label={t('habits.form.weekdays')}
        value={weekdays.value}
        error={fieldState.error && t(fieldState.error.message as ParseKeys)}
        onChange={weekdays.onChange}
      />
      <IconPicker value={icon.value} onChange={icon.onChange} />
    </>
  );
}
