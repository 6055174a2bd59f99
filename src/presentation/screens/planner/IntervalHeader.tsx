import { memo, type ReactElement, type Ref } from 'react';
import { Pressable, View, type HostInstance } from 'react-native';

import type { PlannedInterval } from '../../../core/planner/buildPlannerDay';
import { MINUTE_MS } from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from './joinDetails';
import { useTaskActions } from './taskActions';
import { useHasTimeColumn } from './useHasTimeColumn';

interface IntervalHeaderProps extends Omit<PlannedInterval, 'tasks' | 'freeMinutes'> {
  title: string;
  /** Undefined hides the free time. */
  freeMinutes?: number;
  isCurrent: boolean;
  ref?: Ref<HostInstance>;
}

function formatFreeTime({ t, formatDuration }: Formatters, freeMinutes: number): string {
  if (freeMinutes === 0) return t('planner.full');
  const duration = formatDuration(Math.abs(freeMinutes));
  return t(freeMinutes > 0 ? 'planner.free' : 'planner.overfilled', { duration });
}

/** Pressing it adds a task to the interval. */
export const IntervalHeader = memo(function IntervalHeader({
  title,
  plannerDate,
  interval,
  startMs,
  endMs,
  freeMinutes,
  isCurrent,
  ref,
}: IntervalHeaderProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatTime } = formatters;
  const { openNewTask } = useTaskActions();
  const hasTimeColumn = useHasTimeColumn();
  const freeText = freeMinutes === undefined ? undefined : formatFreeTime(formatters, freeMinutes);
  const caption = joinDetails([!hasTimeColumn && formatTime(startMs), freeText]);
  const plannedFraction = 1 - ((freeMinutes ?? 0) * MINUTE_MS) / (endMs - startMs);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={[title, caption, isCurrent && t('planner.now'), t('planner.addTask')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNewTask({ plannerDate, interval })}
      className="min-h-11 flex-row items-center gap-2 pe-4 ps-0.5 active:opacity-60"
    >
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {caption !== '' && (
          <View className="flex-row items-center gap-2">
            <Text
              variant="caption"
              color={plannedFraction > 1 ? 'accent' : 'textSecondary'}
              className="shrink"
            >
              {caption}
            </Text>
            {hasTimeColumn && freeText && plannedFraction > 0 && (
              <ProgressBar fraction={plannedFraction} className="w-10" />
            )}
          </View>
        )}
      </View>
      {isCurrent && <Badge label={t('planner.now')} />}
      <Icon source="plus" size={13} color="primary" />
    </Pressable>
  );
});
