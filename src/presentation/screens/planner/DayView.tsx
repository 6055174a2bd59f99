import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { listDayTasks, type PlannerDay } from '../../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { CopyDayButton } from './CopyDayButton';
import { DragScrollView } from './drag/DragScrollView';
import { estimateInitialView } from './estimateInitialView';
import { BeforeFajrSection, IntervalSection } from './IntervalSection';
import { getTimelinePhase } from './TimelineRow';

interface DayViewProps {
  day: PlannerDay;
  settings: LocatedSettings;
}

/** Opens at the current interval, if `day` contains it. Off-screen rows follow the first paint. */
export function DayView({ day, settings }: DayViewProps): ReactElement {
  const { date, beforeFajrTasks, intervals } = day;
  const currentEvent = useCurrentEvent(settings);
  const currentInterval = intervals.find(({ startMs }) => startMs === currentEvent.instantMs);
  const initialView = estimateInitialView(day, currentInterval?.interval, useWindowDimensions());
  const paintedDate = useDeferredValue<IsoDate | null>(date, null);
  const isPartial = paintedDate !== date;
  const visibleTasks = isPartial ? initialView.tasks : undefined;
  // After a change of date, updating a mounted interval costs less than mounting it again.
  const visibleIntervals = paintedDate ? intervals : intervals.slice(0, initialView.intervalCount);

  return (
    <DragScrollView
      day={day}
      initialInterval={initialView.scrollTarget}
      isContentPartial={isPartial}
    >
      {beforeFajrTasks.length > 0 && (
        <BeforeFajrSection
          {...{ date, visibleTasks }}
          tasks={beforeFajrTasks}
          phase={date <= currentEvent.date ? 'past' : 'future'}
        />
      )}
      {visibleIntervals.map((plannedInterval) => (
        <IntervalSection
          key={plannedInterval.interval}
          {...plannedInterval}
          visibleTasks={visibleTasks}
          phase={getTimelinePhase(plannedInterval.startMs, currentEvent.instantMs)}
        />
      ))}
      {!isPartial && listDayTasks(day).length > 0 && (
        <CopyDayButton day={day} settings={settings} />
      )}
    </DragScrollView>
  );
}
