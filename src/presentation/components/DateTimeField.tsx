import { useState, type ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { DateTimeDialog, type DateTimeDialogProps } from './DateTimeDialog';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'icon' | 'valueText' | 'onPress'>,
    Pick<DateTimeDialogProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: string | undefined;
  /** Where the picker opens while `value` is undefined. */
  initialValue: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { formatDate, formatClockTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-day' : 'clock'}
        valueText={value && (mode === 'date' ? formatDate(value, 'full') : formatClockTime(value))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          {...{ mode, minimumDate, maximumDate }}
          title={fieldProps.label}
          initialValue={value ?? initialValue}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
