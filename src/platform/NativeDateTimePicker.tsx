import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../domain/services/DateTimePickerProps';
import { createPickerOptions, formatPickerValue } from './pickerValues';

/** Opens the system dialog once per mount: opening it again would reset the user's selection. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const getOptions = useEffectEvent(() => ({
    ...createPickerOptions(props),
    is24Hour: props.uses24HourClock,
  }));
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) props.onChange(formatPickerValue(mode, date));
    else props.onDismiss();
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, language, uses24HourClock, colorScheme, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // UIDatePicker takes its hour cycle from the locale identifier.
      locale={`${language}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
      themeVariant={colorScheme}
      accentColor={accentColor}
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

/**
 * On Android, a system dialog that calls either `onChange` or `onDismiss`, once. On iOS, an inline
 * calendar or spinner that calls `onChange` on every change.
 */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
