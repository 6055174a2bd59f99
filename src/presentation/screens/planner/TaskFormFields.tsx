import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { TaskFormValues } from '../../../core/planner/taskFormSchema';
import { applyFormChanges, convertToTaskInput } from '../../../core/planner/taskFormValues';
import { INTERVALS, TASK_CATEGORIES } from '../../../core/planner/taskSchema';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { DateTimeField } from '../../components/DateTimeField';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { CATEGORY_STYLES } from './categoryStyles';
import { ChipField } from './ChipField';
import { RepeatFields } from './RepeatFields';
import { StartFields } from './StartFields';
import type { TaskForm } from './taskForm';

interface TaskFormFieldsProps {
  form: TaskForm;
  settings: LocatedSettings;
  minimumDate?: IsoDate;
  isRepeatHidden?: boolean;
}

/** The optional fields of the task form. */
export function TaskFormFields({
  form,
  settings,
  minimumDate,
  isRepeatHidden,
}: TaskFormFieldsProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const { control } = form;
  // The blanked fields are left out, so that typing in them does not re-render the others.
  const values = useWatch({
    control,
    compute: (allValues: TaskFormValues) => ({ ...allValues, title: '', durationText: '' }),
  });
  const input = convertToTaskInput(values, settings);

  function changeValues(changes: Partial<TaskFormValues>): void {
    const currentValues = form.getValues();
    const nextValues = applyFormChanges(currentValues, changes, settings);
    for (const name of Object.keys(nextValues) as (keyof TaskFormValues)[]) {
      if (nextValues[name] !== currentValues[name])
        form.setValue(name, nextValues[name], { shouldDirty: true });
    }
    form.clearErrors(['weekdays', 'endDate']);
  }

  const groupProps = { control, values, input, settings, onChange: changeValues };
  return (
    <>
      <ChipField
        label={t('planner.form.category')}
        options={TASK_CATEGORIES}
        value={values.category}
        getChipProps={(category) => ({
          label: t(`planner.categories.${category}`),
          icon: CATEGORY_STYLES[category].icon,
          iconColor: CATEGORY_STYLES[category].color,
        })}
        onChange={(category) => changeValues({ category })}
      />
      <ChipField
        label={t('planner.form.interval')}
        options={INTERVALS}
        value={values.interval}
        getChipProps={(interval) => ({
          label: formatInterval(formatters, { plannerDate: values.plannerDate, interval }),
        })}
        onChange={(interval) => changeValues({ interval })}
      />
      <StartFields {...groupProps} />
      <FormTextField
        control={control}
        name="durationText"
        icon="hourglass-half"
        inputMode="numeric"
        label={t('planner.form.duration')}
        placeholder={t('planner.form.optional')}
      />
      <DateTimeField
        mode="date"
        label={t('planner.form.date')}
        value={input.date}
        initialValue={input.date}
        minimumDate={minimumDate}
        onChange={(date) => changeValues({ date })}
      />
      {!isRepeatHidden && <RepeatFields {...groupProps} />}
    </>
  );
}
