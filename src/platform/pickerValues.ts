import { convertToDeviceDate, createIsoDate } from '../core/time/isoDate';
import type { DateTimePickerProps } from '../domain/services/DateTimePickerProps';

export type PickerOptions =
  | { mode: 'date'; value: Date; minimumDate: Date; maximumDate: Date }
  | { mode: 'time'; value: Date; timeZoneName: 'UTC' };

/** Time mode works in UTC, so that a clock change in the device's zone cannot skip an hour. */
export function createPickerOptions(props: DateTimePickerProps): PickerOptions {
  if (props.mode === 'time') {
    return { mode: 'time', value: new Date(`2000-01-01T${props.value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode: 'date',
    value: convertToDeviceDate(props.value),
    minimumDate: convertToDeviceDate(props.minimumDate),
    maximumDate: convertToDeviceDate(props.maximumDate),
  };
}

/** Converts the `Date` from a picker opened with `createPickerOptions` to the form of `value`. */
export function formatPickerValue(
  mode: DateTimePickerProps['mode'],
  date: Date,
): DateTimePickerProps['value'] {
  if (mode === 'time') return date.toISOString().slice(11, 16);
  return createIsoDate({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}
