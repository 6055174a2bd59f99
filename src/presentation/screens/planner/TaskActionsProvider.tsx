import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { isSameSlot } from '../../../core/planner/intervals';
import type { TaskInput } from '../../../core/planner/taskSchema';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { deleteTask, setTaskDone } from '../../../domain/planner/editTask';
import { moveTaskToInterval } from '../../../domain/planner/moveTask';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { NewTaskSheet } from './NewTaskSheet';
import { isSeriesEditable, TaskActionsContext, type TaskActions } from './taskActions';
import { TaskDialog, type TaskDialogRequest } from './TaskDialog';
import { useUndoableAction } from './useUndoableAction';

interface TaskActionsProviderProps {
  settings: LocatedSettings;
  children: ReactNode;
}

/** Holds the open sheet, so that opening one does not re-render the tasks in `children`. */
export function TaskActionsProvider({
  settings,
  children,
}: TaskActionsProviderProps): ReactElement {
  const formatters = useFormatters();
  const runAction = useUndoableAction();
  const currentDate = useCurrentEvent(settings).date;
  const [newTaskInput, setNewTaskInput] = useState<TaskInput>();
  const [request, setRequest] = useState<TaskDialogRequest>();

  const actions = useMemo<TaskActions>(() => {
    const moveTask: TaskActions['moveTask'] = (plannedTask, target) => {
      const { task, startMs } = plannedTask;
      const message = formatters.t(
        startMs === undefined ? 'planner.notices.moved' : 'planner.notices.movedAndCleared',
        { destination: formatInterval(formatters, target) },
      );
      void runAction(
        (services) => moveTaskToInterval(services, task, target, settings),
        isSameSlot(plannedTask, target) ? undefined : message,
      );
    };
    return {
      moveTask,
      openNewTask: ({ plannerDate, interval }) =>
        setNewTaskInput({ title: '', category: 'OTHER', date: plannerDate, interval }),
      runTaskAction(action, item) {
        if (action === 'toggleDone') {
          void runAction((services) => setTaskDone(services, item.task, !item.task.done));
        } else if (action === 'moveUp' || action === 'moveDown') {
          const index = action === 'moveUp' ? item.previousIndex : item.nextIndex;
          moveTask(item, { plannerDate: item.plannerDate, interval: item.interval, index });
        } else if (action === 'delete' && !isSeriesEditable(item, currentDate)) {
          void runAction(
            (services) => deleteTask(services, item.task),
            formatters.t('planner.notices.deleted'),
          );
        } else {
          setRequest({ action, item });
        }
      },
    };
  }, [currentDate, formatters, runAction, settings]);

  return (
    <TaskActionsContext value={actions}>
      {children}
      {newTaskInput && (
        <NewTaskSheet
          initialInput={newTaskInput}
          settings={settings}
          onClose={() => setNewTaskInput(undefined)}
        />
      )}
      {request && (
        <TaskDialog {...request} settings={settings} onClose={() => setRequest(undefined)} />
      )}
    </TaskActionsContext>
  );
}
