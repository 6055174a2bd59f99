import type { ReactElement } from 'react';

import type { TaskInput } from '../../../core/planner/taskSchema';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { addTask } from '../../../domain/planner/addTask';
import { useFormatters } from '../../hooks/useFormatters';
import { TaskFormSheet } from './TaskFormSheet';
import { useUndoableAction } from './useUndoableAction';

interface NewTaskSheetProps {
  initialInput: TaskInput;
  settings: LocatedSettings;
  onClose: () => void;
}

export function NewTaskSheet(props: NewTaskSheetProps): ReactElement {
  const { t } = useFormatters();
  const runAction = useUndoableAction();
  const { initialInput, onClose } = props;
  return (
    <TaskFormSheet
      {...props}
      title={t(initialInput.recurrence ? 'planner.recurring.add' : 'planner.form.addTitle')}
      onSubmit={async ({ input, notice }) => {
        if (await runAction((services) => addTask(services, input), notice)) onClose();
      }}
    />
  );
}
