import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TimeName } from '../../../core/prayer/prayerNames';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TIME_ICONS } from '../../components/timeIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasTimeColumn } from './useHasTimeColumn';

const TIME_COLUMN_WIDTH = 42;
const PHASE_STYLES = {
  past: { nodeClassName: 'bg-primary-container', iconColor: 'primary' },
  current: { nodeClassName: 'bg-primary', iconColor: 'onPrimary' },
  future: { nodeClassName: 'border border-outline bg-surface', iconColor: 'textSecondary' },
} as const;

export type TimelinePhase = keyof typeof PHASE_STYLES;

export function getTimelinePhase(startMs: number, currentStartMs: number): TimelinePhase {
  if (startMs === currentStartMs) return 'current';
  return startMs < currentStartMs ? 'past' : 'future';
}

interface TimelineMarkerProps {
  timeName: TimeName;
  startMs?: number;
  phase: TimelinePhase;
  isLast?: boolean;
}

const TimelineMarker = memo(function TimelineMarker({
  timeName,
  startMs,
  phase,
  isLast,
}: TimelineMarkerProps): ReactElement {
  const { formatTimeParts } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = useHasTimeColumn();
  const { nodeClassName, iconColor } = PHASE_STYLES[phase];
  const time = startMs === undefined ? undefined : formatTimeParts(startMs);
  return (
    <>
      {hasTimeColumn && (
        <View className="h-11 justify-center" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
          <Text variant="caption" weight="bold" color="textSecondary" align="end" isTabular>
            {time?.digits}
          </Text>
          {time?.period && (
            <Text variant="small" weight="regular" color="textSecondary" align="end">
              {time.period}
            </Text>
          )}
        </View>
      )}
      <View className="items-center gap-1.5 pt-1.5">
        <View className={`h-8 w-8 items-center justify-center rounded-full ${nodeClassName}`}>
          <Icon source={TIME_ICONS[timeName]} size={18} color={iconColor} />
        </View>
        {!isLast && (
          <View
            className={`w-0.5 flex-1 rounded-full ${phase === 'past' ? 'bg-primary' : 'bg-border'}`}
          />
        )}
      </View>
    </>
  );
});

interface TimelineRowProps extends TimelineMarkerProps {
  label: string;
  children: ReactNode;
}

/** A time and its node on the timeline, beside `children`. A narrow layout omits the time. */
export function TimelineRow({ label, children, ...markerProps }: TimelineRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row gap-2">
      <TimelineMarker {...markerProps} />
      <View className="flex-1 gap-1.5 pb-2">{children}</View>
    </View>
  );
}
