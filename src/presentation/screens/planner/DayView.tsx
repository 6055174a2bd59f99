import { useDeferredValue, type ReactElement } from 'react';

import { listDayTasks, type PlannerDay } from '../../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { CopyDayButton } from './CopyDayButton';
import { DragScrollView } from './drag/DragScrollView';
import { BeforeFajrSection, IntervalSection } from './IntervalSection';
import { getTimelinePhase } from './TimelineRow';

/** Enough cards to fill a screen. A longer day renders the rest after its first paint. */
const INITIAL_CARD_COUNT = 10;

interface DayViewProps {
  day: PlannerDay;
  settings: LocatedSettings;
}

/** Opens at the current interval, if `day` contains it. */
export function DayView({ day, settings }: DayViewProps): ReactElement {
  const { date, beforeFajrTasks, intervals } = day;
  const currentEvent = useCurrentEvent(settings);
  const currentIndex = intervals.findIndex(({ startMs }) => startMs === currentEvent.instantMs);
  const dayTasks = listDayTasks(day);
  const isPartial = useDeferredValue(date, '') !== date && dayTasks.length > INITIAL_CARD_COUNT;
  const firstTasks =
    currentIndex < 0 ? dayTasks : intervals.slice(currentIndex).flatMap(({ tasks }) => tasks);
  const visibleTasks = isPartial ? firstTasks.slice(0, INITIAL_CARD_COUNT) : undefined;

  return (
    <DragScrollView
      day={day}
      initialInterval={intervals[currentIndex]?.interval}
      isContentPartial={isPartial}
    >
      {beforeFajrTasks.length > 0 && (
        <BeforeFajrSection
          {...{ date, visibleTasks }}
          tasks={beforeFajrTasks}
          phase={date <= currentEvent.date ? 'past' : 'future'}
        />
      )}
      {intervals.map((plannedInterval) => (
        <IntervalSection
          key={plannedInterval.interval}
          {...plannedInterval}
          visibleTasks={visibleTasks}
          phase={getTimelinePhase(plannedInterval.startMs, currentEvent.instantMs)}
        />
      ))}
      {dayTasks.length > 0 && <CopyDayButton day={day} settings={settings} />}
    </DragScrollView>
  );
}
