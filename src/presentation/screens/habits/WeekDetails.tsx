import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sumPlannedTime } from '../../../core/habits/sumPlannedTime';
import type { Intention } from '../../../core/intention/intentionSchema';
import type { Task } from '../../../core/planner/taskSchema';
import type { PrayerLog } from '../../../core/prayer/prayerLogSchema';
import { PRAYERS, TIME_NAME_BY_PRAYER } from '../../../core/prayer/prayerNames';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TIME_ICONS } from '../../components/timeIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CATEGORY_STYLES } from '../planner/categoryStyles';

export function IntentionList({ intentions }: { intentions: Intention[] }): ReactElement {
  const { t, formatDate } = useFormatters();
  if (intentions.length === 0) {
    return <Text color="textSecondary">{t('habits.reflection.noIntentions')}</Text>;
  }
  return (
    <View className="gap-3">
      {[...intentions]
        .sort((first, second) => (first.date < second.date ? -1 : 1))
        .map(({ id, date, text }) => (
          <View key={id} accessible>
            <Text variant="caption" weight="semibold" color="accent">
              {formatDate(date, 'weekday')}
            </Text>
            <Text isUserText>{text}</Text>
          </View>
        ))}
    </View>
  );
}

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

/** Shows counts without a total to reach, because an unmarked prayer is only unmarked. */
export function MarkedPrayerCounts({ prayerLogs }: { prayerLogs: PrayerLog[] }): ReactElement {
  const { t, formatTimeName } = useFormatters();
  const isCompact = useIsCompactLayout();
  const markedLogs = prayerLogs.filter(({ prayed }) => prayed);
  if (markedLogs.length === 0) {
    return <Text color="textSecondary">{t('habits.reflection.noPrayers')}</Text>;
  }
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {PRAYERS.map((prayer) => {
        const timeName = TIME_NAME_BY_PRAYER[prayer];
        const name = formatTimeName(timeName);
        const markedCount = markedLogs.filter((log) => log.prayer === prayer).length;
        return (
          <View
            key={prayer}
            accessible
            role="group"
            aria-label={`${name} ${markedCount}`}
            className={`items-center gap-0.5 ${isCompact ? 'w-1/3' : 'flex-1'}`}
          >
            <Icon source={TIME_ICONS[timeName]} size={22} color="primary" />
            <Text variant="small" color="textSecondary">
              {name}
            </Text>
            <Text variant="screenTitle" isTabular>
              {markedCount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
