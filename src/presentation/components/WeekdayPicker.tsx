import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { WEEKDAYS } from '../../core/time/isoDate';
import { useFormatters } from '../hooks/useFormatters';
import { useLocalePreferences } from '../hooks/useLocalePreferences';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

/** Returns the ISO weekdays, starting with the device's first day of the week. */
export function useOrderedWeekdays(): number[] {
  const { firstWeekday } = useLocalePreferences();
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

interface WeekdayPickerProps extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  value,
  onChange,
  ...fieldProps
}: WeekdayPickerProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const orderedWeekdays = useOrderedWeekdays();

  function toggleWeekday(toggledWeekday: number): void {
    onChange(
      WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggledWeekday)),
    );
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row gap-1">
        {orderedWeekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              hitSlop={2}
              onPress={() => toggleWeekday(weekday)}
              className={`min-h-11 flex-1 justify-center rounded-control border active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
            >
              <Text weight="semibold" align="center" color={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'weekdayNarrow')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
