import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../domain/services/DateTimePickerProps';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

const mockRenderPicker = jest.fn();
const mockOpenDialog = jest.fn();
const mockDismissDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => mockRenderPicker(props) ?? null,
  DateTimePickerAndroid: {
    open: (options: object) => mockOpenDialog(options),
    dismiss: (mode: string) => mockDismissDialog(mode),
  },
}));

const isAndroid = Platform.OS === 'android';
const onChange = jest.fn();
const onDismiss = jest.fn();

function createPicker(overrides: Partial<DateTimePickerProps> = {}) {
  return (
    <NativeDateTimePicker
      mode="date"
      value="2027-03-28"
      minimumDate="2015-01-01"
      maximumDate="2076-12-31"
      label="Start"
      uses24HourClock
      language="en"
      colorScheme="dark"
      accentColor="#81C784"
      onChange={onChange}
      onDismiss={onDismiss}
      {...overrides}
    />
  );
}

function getLibraryProps() {
  return (isAndroid ? mockOpenDialog : mockRenderPicker).mock.lastCall[0];
}

function getExpectedPlatformProps(display: string, locale: string, is24Hour: boolean): object {
  const handler = expect.any(Function);
  return isAndroid
    ? { is24Hour, onValueChange: handler, onDismiss: handler, onError: handler }
    : {
        display,
        locale,
        themeVariant: 'dark',
        accentColor: '#81C784',
        accessibilityLabel: 'Start',
        style: { alignSelf: 'center' },
        onValueChange: handler,
      };
}

beforeEach(() => jest.clearAllMocks());

it('passes dates as local noon', async () => {
  await render(createPicker());
  expect(getLibraryProps()).toEqual({
    mode: 'date',
    value: new Date(2027, 2, 28, 12),
    minimumDate: new Date(2015, 0, 1, 12),
    maximumDate: new Date(2076, 11, 31, 12),
    ...getExpectedPlatformProps('inline', 'en@hours=h23', true),
  });
});

it('passes a time in UTC without date limits', async () => {
  await render(
    createPicker({ mode: 'time', value: '01:30', language: 'ar', uses24HourClock: false }),
  );
  expect(getLibraryProps()).toEqual({
    mode: 'time',
    value: new Date(Date.UTC(2000, 0, 1, 1, 30)),
    timeZoneName: 'UTC',
    ...getExpectedPlatformProps('spinner', 'ar@hours=h12', false),
  });
});

it.each([0, 23])('reports the local date of a selection at hour %i', async (hour) => {
  await render(createPicker());
  getLibraryProps().onValueChange({}, new Date(2027, 3, 5, hour));
  expect(onChange.mock.calls).toEqual([['2027-04-05']]);
});

it('reports a selected time as HH:mm', async () => {
  await render(createPicker({ mode: 'time', value: '13:00' }));
  getLibraryProps().onValueChange({}, new Date(Date.UTC(2027, 2, 28, 1, 5)));
  expect(onChange.mock.calls).toEqual([['01:05']]);
});

it('calls the onChange of the latest render', async () => {
  const latestOnChange = jest.fn();
  const view = await render(createPicker());
  await view.rerender(createPicker({ onChange: latestOnChange }));
  getLibraryProps().onValueChange({}, new Date(2027, 3, 5));
  expect(latestOnChange.mock.calls).toEqual([['2027-04-05']]);
});

if (isAndroid) {
  it('does not reopen the dialog when props change', async () => {
    const view = await render(createPicker());
    await view.rerender(createPicker({ value: '2027-04-01', onChange: jest.fn() }));
    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])("maps the library's %s to onDismiss", async (handlerName) => {
    await render(createPicker());
    getLibraryProps()[handlerName]();
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('closes the dialog on unmount without calling onDismiss', async () => {
    const view = await render(createPicker());
    await view.unmount();
    getLibraryProps().onDismiss();
    expect(mockDismissDialog.mock.calls).toEqual([['date']]);
    expect(onDismiss).not.toHaveBeenCalled();
  });
} else {
  it('reports every change', async () => {
    await render(createPicker());
    getLibraryProps().onValueChange({}, new Date(2027, 3, 5));
    getLibraryProps().onValueChange({}, new Date(2027, 3, 6));
    expect(onChange.mock.calls).toEqual([['2027-04-05'], ['2027-04-06']]);
  });
}
