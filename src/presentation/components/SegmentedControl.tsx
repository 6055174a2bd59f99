import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-surface-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-[14px] border px-1 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-surface' : 'border-transparent'}`}
          >
            <Text weight="semibold" color={isSelected ? 'primary' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
