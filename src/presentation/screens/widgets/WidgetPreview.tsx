import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listTaskRows } from '../../../core/widgets/listTaskRows';
import type { WidgetViewModel } from '../../../core/widgets/WidgetViewModel';
import { WidgetSurface, WidgetText } from './WidgetSurface';

const TASK_ROW_COUNT = 4;

function TimeStrip({ times, palette }: WidgetViewModel): ReactElement {
  return (
    <View className="-mx-2 flex-row">
      {times.map(({ name, digits, isNext }) => (
        <View
          key={name}
          className="flex-auto items-center rounded-[10px] py-1"
          style={isNext && { backgroundColor: palette.accent }}
        >
          <WidgetText variant="small" color={isNext ? palette.gradientEnd : palette.textSecondary}>
            {name}
          </WidgetText>
          <WidgetText
            variant="caption"
            weight="bold"
            color={isNext ? palette.gradientEnd : palette.text}
          >
            {digits}
          </WidgetText>
        </View>
      ))}
    </View>
  );
}

function TaskList({ tasks, palette }: WidgetViewModel): ReactElement {
  const { visibleTasks, overflowLabel } = listTaskRows(tasks, TASK_ROW_COUNT);
  return (
    <View className="gap-0.5 pt-1.5">
      {visibleTasks.map(({ title, startTime, isDone }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <WidgetText variant="caption" align="center" className="w-3.5" color={palette.accent}>
            {isDone ? '✓' : '•'}
          </WidgetText>
          <WidgetText className="flex-1" color={isDone ? palette.textSecondary : palette.text}>
            {title}
          </WidgetText>
          <WidgetText variant="caption" color={palette.textSecondary}>
            {startTime}
          </WidgetText>
        </View>
      ))}
      {overflowLabel !== '' && (
        <WidgetText variant="caption" color={palette.textSecondary}>
          {overflowLabel}
        </WidgetText>
      )}
    </View>
  );
}

export function WidgetPreview({ viewModel }: { viewModel: WidgetViewModel }): ReactElement {
  const { palette, heading, caption, headline, headlinePeriod, times, tasks, message } = viewModel;
  return (
    <WidgetSurface
      accessible
      role="img"
      aria-label={viewModel.accessibilityLabel}
      palette={palette}
      className="min-h-36 grow p-3.5"
    >
      <View className="flex-row items-center justify-between gap-2">
        <WidgetText weight="bold" color={palette.accent}>
          {heading}
        </WidgetText>
        <WidgetText variant="caption" className="shrink" color={palette.textSecondary}>
          {caption}
        </WidgetText>
      </View>
      {headline !== '' && (
        <View className="flex-row items-baseline gap-1 pb-2">
          <WidgetText variant="tabTitle" color={palette.text}>
            {headline}
          </WidgetText>
          <WidgetText variant="caption" color={palette.text}>
            {headlinePeriod}
          </WidgetText>
        </View>
      )}
      {tasks.length > 0 && <TaskList {...viewModel} />}
      {headline !== '' && <View className="grow" />}
      {times.length > 0 && <TimeStrip {...viewModel} />}
      {message !== '' && (
        <WidgetText variant="caption" numberOfLines={2} color={palette.textSecondary}>
          {message}
        </WidgetText>
      )}
    </WidgetSurface>
  );
}
