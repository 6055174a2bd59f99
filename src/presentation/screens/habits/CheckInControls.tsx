import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_ENTRY_VALUE } from '../../../core/habits/habitEntrySchema';
import { updateHabitEntry } from '../../../domain/habits/updateHabitEntry';
import { CheckCircle } from '../../components/CheckCircle';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { CountSheet, type CheckIn } from './CountSheet';

function useCheckIn({ habit, date }: CheckIn): (getNextValue: (value: number) => number) => void {
  const { hapticFeedback } = useServices();
  const updateEntry = useDomainAction(updateHabitEntry);
  return (getNextValue) => {
    hapticFeedback.pulse('light');
    void updateEntry(habit, date, getNextValue);
  };
}

export function TickControl(checkIn: CheckIn): ReactElement {
  const updateValue = useCheckIn(checkIn);
  const isComplete = checkIn.value >= checkIn.target;
  return (
    <Pressable
      role="checkbox"
      aria-label={checkIn.habit.name}
      aria-checked={isComplete}
      hitSlop={8}
      onPress={() => updateValue((value) => (value > 0 ? 0 : 1))}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <CheckCircle isChecked={isComplete} size={38} />
    </Pressable>
  );
}

export function CountControl(checkIn: CheckIn): ReactElement {
  const { t, formatInteger } = useFormatters();
  const updateValue = useCheckIn(checkIn);
  // The sheet keeps the date on which it opened, also if midnight passes meanwhile.
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn>();
  const { name } = checkIn.habit;
  const valueText = formatInteger(checkIn.value);
  const isComplete = checkIn.value >= checkIn.target;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        variant="muted"
        label={t('common.actions.decrease', { label: name })}
        isDisabled={checkIn.value === 0}
        onPress={() => updateValue((value) => value - 1)}
      />
      <Pressable
        role="button"
        aria-label={t('habits.enterCount', { value: valueText, name })}
        onPress={() => setEditedCheckIn(checkIn)}
        className="min-h-11 min-w-11 items-center justify-center px-1.5 active:opacity-60"
      >
        <Text
          aria-live="polite"
          variant="rowTitle"
          color={isComplete ? 'primary' : 'text'}
          isTabular
        >
          {valueText}
        </Text>
        <View className="h-3 justify-center">
          <Icon
            source={isComplete ? 'check' : 'pen'}
            size={isComplete ? 12 : 9}
            color={isComplete ? 'primary' : 'outline'}
          />
        </View>
      </Pressable>
      <IconButton
        icon="plus"
        variant={isComplete ? 'primary' : 'tonal'}
        label={t('common.actions.increase', { label: name })}
        isDisabled={checkIn.value >= MAX_ENTRY_VALUE}
        onPress={() => updateValue((value) => value + 1)}
      />
      {editedCheckIn && (
        <CountSheet {...editedCheckIn} onClose={() => setEditedCheckIn(undefined)} />
      )}
    </View>
  );
}
