import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { PlannedInterval, PlannedTask } from '../../../core/planner/buildPlannerDay';
import { INTERVAL_TIME_NAMES } from '../../../core/planner/intervals';
import type { IsoDate } from '../../../core/time/isoDate';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { arePlannedTasksEqual } from './arePlannedTasksEqual';
import { useMeasuredView } from './drag/DragContext';
import { DragHandle } from './drag/DragHandle';
import { IntervalHeader } from './IntervalHeader';
import { listTaskItems, useTaskActions } from './taskActions';
import { TaskCard } from './TaskCard';
import { TimelineRow, type TimelinePhase } from './TimelineRow';

interface SectionProps {
  phase: TimelinePhase;
  /** Restricts the cards to these tasks. */
  visibleTasks: PlannedTask[] | undefined;
}

function renderCards(tasks: PlannedTask[], date: IsoDate, visibleTasks = tasks): ReactElement[] {
  return listTaskItems(tasks, date)
    .filter((item) => visibleTasks.some(({ task }) => task === item.task))
    .map((item) => <TaskCard key={item.task.id} item={item} Handle={DragHandle} />);
}

export function BeforeFajrSection({
  date,
  tasks,
  phase,
  visibleTasks,
}: SectionProps & { date: IsoDate; tasks: PlannedTask[] }): ReactElement {
  const { t } = useFormatters();
  return (
    <TimelineRow label={t('planner.beforeFajr')} timeName="isha" phase={phase}>
      <View className="min-h-11 justify-center ps-0.5">
        <Text weight="bold">{t('planner.beforeFajr')}</Text>
      </View>
      {renderCards(tasks, date, visibleTasks)}
    </TimelineRow>
  );
}

function UnmemoizedIntervalSection({
  tasks,
  phase,
  visibleTasks,
  ...headerProps
}: SectionProps & PlannedInterval): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const { openNewTask } = useTaskActions();
  const { plannerDate, interval, startMs } = headerProps;
  const headerRef = useMeasuredView(interval);
  const title = formatInterval(formatters, headerProps);
  return (
    <TimelineRow
      {...{ startMs, phase }}
      label={title}
      timeName={INTERVAL_TIME_NAMES[interval].start}
      isLast={interval === 'ISHA_FAJR'}
    >
      <IntervalHeader
        {...headerProps}
        ref={headerRef}
        title={title}
        isCurrent={phase === 'current'}
      />
      {renderCards(tasks, plannerDate, visibleTasks)}
      {tasks.length === 0 && (
        <Pressable
          role="button"
          aria-label={`${t('planner.addToEmptyInterval')}, ${title}`}
          onPress={() => openNewTask({ plannerDate, interval })}
          className="min-h-11 flex-row items-center gap-2 rounded-control border border-dashed border-outline px-4 active:bg-surface-muted"
        >
          <Icon source="plus" size={12} color="textSecondary" />
          <Text color="textSecondary" className="shrink">
            {t('planner.addToEmptyInterval')}
          </Text>
        </Pressable>
      )}
    </TimelineRow>
  );
}

export const IntervalSection = memo(
  UnmemoizedIntervalSection,
  ({ tasks: firstTasks, ...firstProps }, { tasks: secondTasks, ...secondProps }) =>
    shallowEqual(firstProps, secondProps) &&
    firstTasks.length === secondTasks.length &&
    firstTasks.every((plannedTask, index) => arePlannedTasksEqual(plannedTask, secondTasks[index])),
);
