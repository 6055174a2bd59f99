import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { REPEAT_TYPES } from '../../../core/planner/taskFormSchema';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useFormatters } from '../../hooks/useFormatters';
import type { FieldGroupProps } from './taskForm';

export function RepeatFields({ control, values, input, onChange }: FieldGroupProps): ReactElement {
  const { t } = useFormatters();
  const { errors } = useFormState({ control });
  return (
    <View className="gap-3">
      <Field label={t('planner.form.repeat')}>
        <SegmentedControl
          label={t('planner.form.repeat')}
          options={REPEAT_TYPES.map((value) => ({
            value,
            label: t(`planner.form.repeatTypes.${value}`),
          }))}
          value={values.repeatType}
          onChange={(repeatType) => onChange({ repeatType })}
        />
      </Field>
      {values.repeatType === 'WEEKDAYS' && (
        <WeekdayPicker
          label={t('planner.form.weekdays')}
          error={errors.weekdays && t(errors.weekdays.message as ParseKeys)}
          value={values.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
      {values.repeatType !== 'NONE' && (
        <DateTimeField
          mode="date"
          label={t('planner.form.endDate')}
          placeholder={t('planner.form.noEndDate')}
          error={errors.endDate && t(errors.endDate.message as ParseKeys)}
          value={values.endDate ?? undefined}
          initialValue={input.date}
          minimumDate={input.date}
          onChange={(endDate) => onChange({ endDate })}
          onClear={() => onChange({ endDate: null })}
        />
      )}
    </View>
  );
}
