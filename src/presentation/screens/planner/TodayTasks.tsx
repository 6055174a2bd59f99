import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlannedInterval } from '../../../core/planner/buildPlannerDay';
import { getEventSlot, INTERVAL_TIME_NAMES } from '../../../core/planner/intervals';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ExpandButton } from '../../components/ExpandButton';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { IntervalHeader } from './IntervalHeader';
import { listTaskItems, useTaskActions } from './taskActions';
import { TaskActionsProvider } from './TaskActionsProvider';
import { TaskCard } from './TaskCard';
import { getTimelinePhase, TimelineRow } from './TimelineRow';
import { usePlannerDays } from './usePlannerDays';

interface TimelineProps {
  intervals: PlannedInterval[];
  currentStartMs: number;
}

function Timeline({ intervals, currentStartMs }: TimelineProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatTimeName } = formatters;
  const [isEarlierVisible, setIsEarlierVisible] = useState(false);
  const earlierTaskCount = intervals
    .filter(({ startMs }) => startMs < currentStartMs)
    .flatMap(({ tasks }) => tasks).length;
  const visibleIntervals = intervals.filter(
    ({ startMs, tasks }) => startMs >= currentStartMs || (isEarlierVisible && tasks.length > 0),
  );
  return (
    <View>
      {earlierTaskCount > 0 && (
        <ExpandButton
          isExpanded={isEarlierVisible}
          expandLabel={t('planner.today.showEarlier', { count: earlierTaskCount })}
          collapseLabel={t('planner.today.hideEarlier')}
          onChange={setIsEarlierVisible}
          className="self-start"
        />
      )}
      {visibleIntervals.map(({ tasks, freeMinutes, ...bounds }, index) => {
        const { startMs, interval, plannerDate } = bounds;
        const timeName = INTERVAL_TIME_NAMES[interval].start;
        const phase = getTimelinePhase(startMs, currentStartMs);
        return (
          <TimelineRow
            key={startMs}
            {...{ timeName, startMs, phase }}
            label={formatInterval(formatters, bounds)}
            isLast={index === visibleIntervals.length - 1}
          >
            <IntervalHeader
              {...bounds}
              title={formatTimeName(timeName, plannerDate)}
              isCurrent={phase === 'current'}
            />
            {listTaskItems(tasks, plannerDate).map((item) => (
              <TaskCard key={item.task.id} item={item} />
            ))}
          </TimelineRow>
        );
      })}
    </View>
  );
}

function TodayTaskList({ settings }: { settings: LocatedSettings }): ReactElement {
  const { t } = useFormatters();
  const { openNewTask } = useTaskActions();
  const currentEvent = useCurrentEvent(settings);
  const today = useToday();
  const start = currentEvent.date;
  // Between midnight and Fajr, the new day follows the previous evening.
  const days = usePlannerDays({ start, end: today > start ? today : start }, settings);
  if (!days) return <LoadingState />;

  const intervals = days.flatMap((day) => day.intervals);
  const hasTasks = intervals.some(({ tasks }) => tasks.length > 0);
  const addTask = (): void => openNewTask(getEventSlot(currentEvent));
  return (
    <View>
      <SectionHeader
        title={t('planner.today.title')}
        action={
          <Button variant="text" icon="plus" label={t('planner.addTask')} onPress={addTask} />
        }
      />
      {hasTasks ? (
        <Timeline intervals={intervals} currentStartMs={currentEvent.instantMs} />
      ) : (
        <Card>
          <EmptyState
            icon="list-check"
            message={t('planner.today.empty')}
            action={{ variant: 'tonal', label: t('planner.today.addFirst'), onPress: addTask }}
          />
        </Card>
      )}
    </View>
  );
}

export function TodayTasks({ settings }: { settings: LocatedSettings }): ReactElement | null {
  // Unlike `Deferred`, returning early also keeps the planner's modules out of start-up.
  const hasPainted = useDeferredValue(true, false);
  if (!hasPainted) return null;
  return (
    <TaskActionsProvider settings={settings}>
      <TodayTaskList settings={settings} />
    </TaskActionsProvider>
  );
}
