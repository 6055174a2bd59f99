import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { getSchedule } from '../../../core/habits/habitSchedule';
import type { Habit } from '../../../core/habits/habitSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { getRowLabel, RowContent } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { CountControl, TickControl } from './CheckInControls';
import { HABIT_GLYPHS } from './habitGlyphs';
import { useFormatSchedule } from './useFormatSchedule';

/** Below this width, in points at normal text size, a name does not fit beside three buttons. */
const MIN_INLINE_COUNT_WIDTH = 350;

interface HabitRowProps {
  habit: Habit;
  date: IsoDate;
  value: number;
  isReadOnly: boolean;
  onEdit: (habit: Habit) => void;
}

export const HabitRow = memo(function HabitRow({
  isReadOnly,
  onEdit,
  ...checkIn
}: HabitRowProps): ReactElement {
  const { t, formatInteger } = useFormatters();
  const formatSchedule = useFormatSchedule();
  const { width, fontScale } = useWindowDimensions();
  const { habit, date, value } = checkIn;
  const schedule = getSchedule(habit, date);
  const hasCountControl = schedule.type === 'COUNT' && !isReadOnly;
  const isStacked = hasCountControl && width / fontScale < MIN_INLINE_COUNT_WIDTH;
  const CheckInControl = hasCountControl ? CountControl : TickControl;
  const content = {
    icon: HABIT_GLYPHS[habit.icon],
    title: habit.name,
    subtitle: hasCountControl
      ? t('habits.progress', {
          value: formatInteger(value),
          target: formatInteger(schedule.target),
        })
      : formatSchedule(schedule),
  };
  return (
    <View className={isStacked ? '' : 'flex-row items-center'}>
      <Pressable
        role="button"
        aria-label={t('habits.editRow', { label: getRowLabel(content) })}
        onPress={() => onEdit(habit)}
        className={`flex-row items-center gap-3 py-3 pe-2 ps-4 active:opacity-60 ${isStacked ? '' : 'flex-1'}`}
      >
        <RowContent isUserText {...content} />
      </Pressable>
      {!isReadOnly && (
        <View className={`items-end pe-3 ${isStacked ? 'pb-3' : ''}`}>
          <CheckInControl {...checkIn} target={schedule.target} />
        </View>
      )}
    </View>
  );
});
