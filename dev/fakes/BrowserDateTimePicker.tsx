import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/domain/services/DateTimePickerProps';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, label, minimumDate, maximumDate, colorScheme, onChange } = props;
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      {...(mode === 'date' && { min: minimumDate, max: maximumDate })}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        font: '22px Inter_600SemiBold',
        padding: 16,
        color: 'var(--color-text)',
        background: 'var(--color-surface)',
        border: '1px solid var(--color-outline)',
        borderRadius: 16,
      }}
    />
  );
}
