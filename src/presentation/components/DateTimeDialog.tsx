import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { SUPPORTED_DATE_RANGE, type IsoDate } from '../../core/time/isoDate';
import { useFormatters } from '../hooks/useFormatters';
import { useLocalePreferences } from '../hooks/useLocalePreferences';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** An `IsoDate` in date mode, and a `ClockTime` in time mode. */
  initialValue: string;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  /** Called after `onClose`, unless the user cancels. */
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** Asks for one date or time. It is open while mounted. */
export function DateTimeDialog({
  mode,
  title,
  initialValue,
  minimumDate = SUPPORTED_DATE_RANGE.start,
  maximumDate = SUPPORTED_DATE_RANGE.end,
  onSelect,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { t, language } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const { uses24HourClock } = useLocalePreferences();
  const [value, setValue] = useState(initialValue);

  function confirmValue(confirmedValue: string): void {
    onClose();
    onSelect(confirmedValue);
  }

  // Android's picker is a dialog with its own buttons. The iOS picker is an inline view.
  const isSystemDialog = Platform.OS === 'android';
  const picker = (
    <DateTimePicker
      {...{ mode, value, minimumDate, maximumDate, uses24HourClock, language, colorScheme }}
      label={title}
      accentColor={colors.primary}
      onChange={isSystemDialog ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (isSystemDialog) return picker;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={() => confirmValue(value)} />}
    >
      {picker}
    </Sheet>
  );
}
