import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { IsoDate } from '../../../core/time/isoDate';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { IconButton } from '../../components/IconButton';
import { useToday } from '../../hooks/useClockValue';

interface DateButtonProps {
  label: string;
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** Opens a picker for today or an earlier date. */
export function DateButton({ label, value, onSelect }: DateButtonProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="calendar-day" label={label} onPress={openPicker} />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={label}
          initialValue={value}
          maximumDate={value > today ? value : today}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
