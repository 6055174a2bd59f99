import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getChipProps: (
    option: Value,
  ) => Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'iconColor'>;
  onChange: (value: Value) => void;
}

/** A labelled choice of one option. */
export function ChipField<Value extends string>({
  label,
  options,
  value,
  getChipProps,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option}
              {...getChipProps(option)}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </ChipGroup>
      </View>
    </Field>
  );
}
