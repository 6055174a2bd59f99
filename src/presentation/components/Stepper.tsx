import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value in the buttons' labels: "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  valueText?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  onChange,
}: StepperProps): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="minus"
        variant="muted"
        label={t('common.actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" weight="bold" align="center" isTabular className="min-w-14">
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('common.actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
