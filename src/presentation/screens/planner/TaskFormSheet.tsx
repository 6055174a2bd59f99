import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useState, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { TaskFormValues } from '../../../core/planner/taskFormSchema';
import {
  convertToTaskInput,
  createFormValues,
  createTaskFormSchema,
} from '../../../core/planner/taskFormValues';
import type { TaskInput } from '../../../core/planner/taskSchema';
import { findTaskSlot } from '../../../core/planner/taskStart';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { TaskFormFields } from './TaskFormFields';

/** Keeps the sheet at its final height until the optional fields render. */
const OPTIONAL_FIELDS_HEIGHT = 640;

/**
 * The first paint has only the title, so that typing can start at once. The deferral is inside the
 * sheet, because a portal renders new content synchronously.
 */
function OptionalFields(props: ComponentProps<typeof TaskFormFields>): ReactElement {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? (
    <TaskFormFields {...props} />
  ) : (
    <View style={{ height: OPTIONAL_FIELDS_HEIGHT }} />
  );
}

export interface TaskSubmission {
  input: TaskInput;
  isChanged: boolean;
  /** Says where the task went, if that is not where the user added or found it. */
  notice: string | undefined;
}

interface TaskFormSheetProps {
  title: string;
  subtitle?: string;
  initialInput: TaskInput;
  settings: LocatedSettings;
  minimumDate?: IsoDate;
  isRepeatHidden?: boolean;
  onSubmit: (submission: TaskSubmission) => Promise<void>;
  onDelete?: () => void;
  onClose: () => void;
}

export function TaskFormSheet({
  title,
  subtitle,
  initialInput,
  onSubmit,
  onDelete,
  onClose,
  ...fieldProps
}: TaskFormSheetProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatDate } = formatters;
  const { settings } = fieldProps;
  const [defaultValues] = useState(() => createFormValues(initialInput, settings));
  const form = useForm<TaskFormValues>({
    defaultValues,
    // Builds the schema at validation, so that opening the form does not wait for it.
    resolver: (...resolverArguments) =>
      zodResolver(createTaskFormSchema(settings))(...resolverArguments),
  });
  const { isDirty } = form.formState;

  function getNotice(values: TaskFormValues, input: TaskInput): string | undefined {
    const slot = findTaskSlot(input, settings);
    if (slot.interval !== values.interval) {
      return t('planner.notices.movedToStart', { interval: formatInterval(formatters, slot) });
    }
    if (slot.plannerDate === defaultValues.plannerDate) return undefined;
    return t('planner.notices.savedOnDate', { date: formatDate(input.date, 'medium') });
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    const input = convertToTaskInput(values, settings);
    return onSubmit({ input, isChanged: isDirty, notice: getNotice(values, input) });
  });

  return (
    <FormSheet {...{ title, subtitle, isDirty, onClose }} onSubmit={() => submitForm()}>
      <FormTextField
        autoFocus={initialInput.title === ''}
        control={form.control}
        name="title"
        label={t('planner.form.title')}
        placeholder={t('planner.form.titlePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <OptionalFields form={form} {...fieldProps} />
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-can"
          label={t('planner.form.delete')}
          onPress={onDelete}
        />
      )}
    </FormSheet>
  );
}
