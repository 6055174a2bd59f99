import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTaskSummary } from './formatTask';
import { listMenuActions, MENU_ACTION_ICONS, useTaskActions, type TaskItem } from './taskActions';

interface TaskMenuSheetProps {
  item: TaskItem;
  onClose: () => void;
}

export function TaskMenuSheet({ item, onClose }: TaskMenuSheetProps): ReactElement {
  const formatters = useFormatters();
  const { runTaskAction } = useTaskActions();
  const subtitle = formatTaskSummary(formatters, item.task, item.weekdays);
  return (
    <Sheet isUserText title={item.task.title} subtitle={subtitle} onClose={onClose}>
      <ListCard>
        {listMenuActions(item).map((action) => (
          <ListRow
            key={action}
            icon={MENU_ACTION_ICONS[action]}
            tone={action === 'delete' ? 'danger' : 'primary'}
            title={formatters.t(`planner.actions.${action}`)}
            trailing={null}
            onPress={() => {
              onClose();
              runTaskAction(action, item);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
