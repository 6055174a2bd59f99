import type { UseFormReturn } from 'react-hook-form';

import type { TaskFormValues } from '../../../core/planner/taskFormSchema';
import type { TaskInput } from '../../../core/planner/taskSchema';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';

export type TaskForm = UseFormReturn<TaskFormValues>;

/** What each group of the task form's fields receives. */
export interface FieldGroupProps {
  control: TaskForm['control'];
  values: TaskFormValues;
  /** The task that `values` describe. */
  input: TaskInput;
  settings: LocatedSettings;
  onChange: (changes: Partial<TaskFormValues>) => void;
}
