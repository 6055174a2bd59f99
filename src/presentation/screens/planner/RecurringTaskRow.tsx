import type { ReactElement } from 'react';

import { createOccurrence, findRecurrence } from '../../../core/planner/occurrences';
import type { RecurringTask } from '../../../core/planner/taskSchema';
import { isTimed } from '../../../core/planner/taskStart';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { deleteSeries, editSeries } from '../../../domain/planner/editSeries';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { SheetRow } from '../../components/SheetRow';
import { useFormatters } from '../../hooks/useFormatters';
import { CATEGORY_STYLES } from './categoryStyles';
import { formatTaskSummary } from './formatTask';
import { joinDetails } from './joinDetails';
import { TaskFormSheet } from './TaskFormSheet';
import { useUndoableAction } from './useUndoableAction';

interface RecurringTaskRowProps {
  recurringTask: RecurringTask;
  recurringTasks: RecurringTask[];
  today: IsoDate;
  settings: LocatedSettings;
}

/** Opens the form that edits or deletes the series from `today` on. */
export function RecurringTaskRow({
  recurringTask,
  recurringTasks,
  today,
  settings,
}: RecurringTaskRowProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatDate } = formatters;
  const runAction = useUndoableAction();
  const { title, category, interval, weekdays, startDate, endDate } = recurringTask;
  const occurrence = createOccurrence(recurringTask, startDate > today ? startDate : today);
  const subtitle = joinDetails([
    !isTimed(recurringTask) && formatInterval(formatters, { interval }),
    formatTaskSummary(formatters, recurringTask, weekdays),
    startDate > today && t('planner.recurring.from', { date: formatDate(startDate, 'short') }),
    endDate && t('planner.recurring.until', { date: formatDate(endDate, 'short') }),
  ]);

  return (
    <SheetRow
      isUserText
      {...{ title, subtitle }}
      icon={CATEGORY_STYLES[category].icon}
      renderSheet={(onClose) => (
        <TaskFormSheet
          {...{ settings, onClose }}
          title={t('planner.scope.editTitle')}
          subtitle={t('planner.scope.note')}
          initialInput={{ ...occurrence, recurrence: findRecurrence(recurringTasks, occurrence) }}
          minimumDate={today}
          onSubmit={async ({ input, isChanged }) => {
            if (
              !isChanged ||
              (await runAction((services) => editSeries(services, occurrence, input)))
            )
              onClose();
          }}
          onDelete={() => {
            onClose();
            void runAction(
              (services) => deleteSeries(services, occurrence),
              t('planner.notices.seriesDeleted'),
            );
          }}
        />
      )}
    />
  );
}
