import type { ReactElement } from 'react';

import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { addDays, type IsoDate } from '../../../core/time/isoDate';
import { copyTask } from '../../../domain/planner/copyTasks';
import { deleteSeries } from '../../../domain/planner/editSeries';
import { deleteTask } from '../../../domain/planner/editTask';
import { moveTaskToDate } from '../../../domain/planner/moveTask';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { EditTaskSheet } from './EditTaskSheet';
import { IntervalSheet } from './IntervalSheet';
import { ScopeSheet, type SeriesScope } from './ScopeSheet';
import type { MenuAction, TaskItem } from './taskActions';
import { TaskMenuSheet } from './TaskMenuSheet';
import { useUndoableAction } from './useUndoableAction';

export interface TaskDialogRequest {
  action: Exclude<MenuAction, 'moveUp' | 'moveDown'> | 'openMenu';
  item: TaskItem;
}

interface TaskDialogProps extends TaskDialogRequest {
  settings: LocatedSettings;
  onClose: () => void;
}

/** The sheet or picker that asks for what `action` needs. */
export function TaskDialog({ action, item, settings, onClose }: TaskDialogProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const runAction = useUndoableAction();
  const { task } = item;

  function deleteInScope(scope: SeriesScope): void {
    onClose();
    const isSingle = scope === 'single';
    void runAction(
      (services) => (isSingle ? deleteTask : deleteSeries)(services, task),
      t(isSingle ? 'planner.notices.deleted' : 'planner.notices.seriesDeleted'),
    );
  }

  function applyDate(date: IsoDate): void {
    const dateText = formatDate(date, 'medium');
    if (action === 'copyToDate') {
      const message = t('planner.notices.copied', { date: dateText });
      void runAction((services) => copyTask(services, task, date), message);
    } else if (date !== task.date) {
      const message = t('planner.notices.moved', { destination: dateText });
      void runAction((services) => moveTaskToDate(services, task, date), message);
    }
  }

  switch (action) {
    case 'openMenu':
      return <TaskMenuSheet item={item} onClose={onClose} />;
    case 'edit':
      return <EditTaskSheet item={item} settings={settings} onClose={onClose} />;
    case 'moveToInterval':
      return <IntervalSheet item={item} settings={settings} onClose={onClose} />;
    case 'delete':
      return (
        <ScopeSheet
          title={t('planner.scope.deleteTitle')}
          onSelect={deleteInScope}
          onClose={onClose}
        />
      );
    case 'moveToDate':
    case 'copyToDate':
      return (
        <DateTimeDialog
          mode="date"
          title={t(`planner.actions.${action}`)}
          initialValue={addDays(task.date, 1)}
          onSelect={applyDate}
          onClose={onClose}
        />
      );
  }
}
