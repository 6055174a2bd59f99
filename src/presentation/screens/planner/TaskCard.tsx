import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CheckCircle } from '../../components/CheckCircle';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { arePlannedTasksEqual } from './arePlannedTasksEqual';
import { CATEGORY_STYLES } from './categoryStyles';
import { formatTaskSummary } from './formatTask';
import { joinDetails } from './joinDetails';
import { listMenuActions, useTaskActions, type MenuAction, type TaskItem } from './taskActions';

interface TaskCardProps {
  item: TaskItem;
  /** Rendered at the end of the card. It must not change between renders. */
  Handle?: (props: { item: TaskItem }) => ReactElement;
}

function UnmemoizedTaskCard({ item, Handle }: TaskCardProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatTimeName } = formatters;
  const { runTaskAction } = useTaskActions();
  const { task, weekdays, overrunTimeName, overlappingTitle } = item;
  const summary = formatTaskSummary(formatters, task, weekdays);
  const conflicts = joinDetails([
    overrunTimeName &&
      t('planner.task.overrun', { name: formatTimeName(overrunTimeName, item.plannerDate) }),
    overlappingTitle && t('planner.task.overlap', { title: overlappingTitle }),
  ]);
  const { icon, color } = CATEGORY_STYLES[task.category];

  return (
    <View className="flex-row overflow-hidden rounded-control border border-border bg-surface">
      <Pressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={() => runTaskAction('toggleDone', item)}
        className="w-12 items-center justify-center active:opacity-60"
      >
        <CheckCircle isChecked={task.done} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={[task.title, summary, conflicts].filter(Boolean).join(', ')}
        accessibilityActions={listMenuActions(item).map((name) => ({
          name,
          label: t(`planner.actions.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runTaskAction(nativeEvent.actionName as MenuAction, item)
        }
        onPress={() => runTaskAction('edit', item)}
        onLongPress={() => runTaskAction('openMenu', item)}
        className={`min-h-14 flex-1 justify-center py-2 active:opacity-60 ${Handle ? '' : 'pe-3'}`}
      >
        <Text isUserText variant="rowTitle" color={task.done ? 'textSecondary' : 'text'}>
          {task.title}
        </Text>
        <View className="flex-row items-baseline gap-1.5">
          <Icon source={icon} size={11} color={color} />
          <Text variant="caption" color="textSecondary" className="shrink">
            {summary}
          </Text>
        </View>
        {conflicts !== '' && (
          <Text variant="caption" color="accent" numberOfLines={2}>
            {conflicts}
          </Text>
        )}
      </Pressable>
      {Handle && <Handle item={item} />}
    </View>
  );
}

export const TaskCard = memo(UnmemoizedTaskCard, (first, second) =>
  arePlannedTasksEqual(first.item, second.item),
);
