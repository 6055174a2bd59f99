import type { ClockTime, IsoDate } from '../../core/time/isoDate';

/** The contract of the date and time picker that the entry point passes in. It is open while mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** An `IsoDate` in date mode, and a `ClockTime` in time mode. */
  value: IsoDate | ClockTime;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  label: string;
  uses24HourClock: boolean;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Receives a value of the same form as `value`. */
  onChange: (value: IsoDate | ClockTime) => void;
  /** Called by a dialog picker when it is cancelled. */
  onDismiss: () => void;
}
