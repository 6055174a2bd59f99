import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Field, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PickerFieldProps extends FieldProps {
  icon: IconSource;
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder = '',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useFormatters();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View
        className={`flex-row items-center rounded-control border bg-surface pe-1 ${error ? 'border-danger' : 'border-outline'}`}
      >
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText ?? placeholder}`}
          onPress={() => onPress()}
          className="min-h-[50px] flex-1 flex-row items-center gap-2.5 py-2 ps-4 active:opacity-60"
        >
          <Icon source={icon} size={15} color="textSecondary" />
          <Text
            variant="rowTitle"
            weight="regular"
            color={valueText ? 'text' : 'textSecondary'}
            className="flex-1"
          >
            {valueText ?? placeholder}
          </Text>
        </Pressable>
        {onClear && valueText ? (
          <IconButton
            icon="circle-xmark"
            variant="plain"
            color="textSecondary"
            label={t('common.actions.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}
