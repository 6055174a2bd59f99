import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSlotSpan, INTERVAL_TIME_NAMES, isSameSlot } from '../../../core/planner/intervals';
import { INTERVALS } from '../../../core/planner/taskSchema';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { TIME_ICONS } from '../../components/timeIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskActions, type TaskItem } from './taskActions';

interface IntervalSheetProps {
  item: TaskItem;
  settings: LocatedSettings;
  onClose: () => void;
}

export function IntervalSheet({ item, settings, onClose }: IntervalSheetProps): ReactElement {
  const formatters = useFormatters();
  const { t, formatTime } = formatters;
  const { moveTask } = useTaskActions();
  return (
    <Sheet title={t('planner.actions.moveToInterval')} subtitle={item.task.title} onClose={onClose}>
      <View role="radiogroup" aria-label={t('planner.form.interval')} className="gap-2">
        {INTERVALS.map((interval) => {
          const slot = { plannerDate: item.listDate, interval };
          const { startMs, endMs } = getSlotSpan(slot, settings);
          const isSelected = isSameSlot(item, slot);
          return (
            <OptionCard
              key={interval}
              icon={TIME_ICONS[INTERVAL_TIME_NAMES[interval].start]}
              title={formatInterval(formatters, slot)}
              subtitle={t('planner.intervalName', {
                start: formatTime(startMs),
                end: formatTime(endMs),
              })}
              isSelected={isSelected}
              onSelect={() => {
                onClose();
                if (!isSelected) moveTask(item, slot);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
