import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sumPlannedTime } from '../../../core/habits/sumPlannedTime';
import type { Task } from '../../../core/planner/taskSchema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { CATEGORY_STYLES } from '../planner/categoryStyles';

export function PlannedTimeList({ tasks }: { tasks: Task[] }): ReactElement {
  const { t, formatDuration } = useFormatters();
  if (tasks.length === 0) {
    return <Text color="textSecondary">{t('habits.reflection.noTasks')}</Text>;
  }
  return (
    <View className="gap-3">
      {sumPlannedTime(tasks).map(({ category, taskCount, totalMinutes }) => (
        <View key={category} accessible className="flex-row flex-wrap items-center gap-x-3">
          <View className="w-6 items-center">
            <Icon source={CATEGORY_STYLES[category].icon} color={CATEGORY_STYLES[category].color} />
          </View>
          <View className="grow">
            <Text>{t(`planner.categories.${category}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('habits.reflection.taskCount', { count: taskCount })}
            </Text>
          </View>
          {totalMinutes > 0 && (
            <Text weight="semibold" isTabular>
              {formatDuration(totalMinutes)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
