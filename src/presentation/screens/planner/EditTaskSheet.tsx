import { useState, type ReactElement } from 'react';

import { findRecurrence } from '../../../core/planner/occurrences';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { recurringTaskCollection } from '../../../data/collections/planner';
import { editSeries } from '../../../domain/planner/editSeries';
import { editTask } from '../../../domain/planner/editTask';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { ScopeSheet, type SeriesScope } from './ScopeSheet';
import { isSeriesEditable, useTaskActions, type TaskItem } from './taskActions';
import { TaskFormSheet, type TaskSubmission } from './TaskFormSheet';
import { useUndoableAction } from './useUndoableAction';

interface EditTaskSheetProps {
  item: TaskItem;
  settings: LocatedSettings;
  onClose: () => void;
}

export function EditTaskSheet({ item, settings, onClose }: EditTaskSheetProps): ReactElement {
  const { t } = useFormatters();
  const runAction = useUndoableAction();
  const { runTaskAction } = useTaskActions();
  const currentDate = useCurrentEvent(settings).date;
  const recurringTasks = useRecords(recurringTaskCollection) ?? [];
  const [pendingSubmission, setPendingSubmission] = useState<TaskSubmission>();
  const { task } = item;
  const recurrence = isSeriesEditable(item, currentDate)
    ? findRecurrence(recurringTasks, task)
    : undefined;

  async function saveTask({ input, notice }: TaskSubmission, scope: SeriesScope): Promise<void> {
    setPendingSubmission(undefined);
    const isSaved = await runAction(
      (services) =>
        scope === 'following'
          ? editSeries(services, task, input)
          : editTask(services, task, recurrence ? { ...input, recurrence: undefined } : input),
      notice,
    );
    if (isSaved) onClose();
  }

  async function submitTask(submission: TaskSubmission): Promise<void> {
    if (!submission.isChanged) onClose();
    else if (!recurrence) await saveTask(submission, 'single');
    // A different repeat rule has no meaning for a single day.
    else if (JSON.stringify(submission.input.recurrence) !== JSON.stringify(recurrence)) {
      await saveTask(submission, 'following');
    } else setPendingSubmission(submission);
  }

  return (
    <>
      <TaskFormSheet
        title={t('planner.form.editTitle')}
        initialInput={{ ...task, recurrence }}
        settings={settings}
        minimumDate={recurrence && currentDate}
        isRepeatHidden={item.weekdays !== undefined && !recurrence}
        onSubmit={submitTask}
        onDelete={() => {
          onClose();
          runTaskAction('delete', item);
        }}
        onClose={onClose}
      />
      {pendingSubmission && (
        <ScopeSheet
          title={t('planner.scope.editTitle')}
          onSelect={(scope) => saveTask(pendingSubmission, scope)}
          onClose={() => setPendingSubmission(undefined)}
        />
      )}
    </>
  );
}
