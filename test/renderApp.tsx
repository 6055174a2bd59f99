import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../src/domain/services/DateTimePickerProps';
import { App } from '../src/navigation/App';
import { createTestServices, type TestOptions } from './createTestServices';

interface RenderOptions extends TestOptions {
  /** A deep link's path, such as `settings`. */
  path?: string;
}

function TestDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onChange} />;
}

/** Renders the whole app, with the real store and navigation, and waits for the first screen. */
export async function renderApp({ path, ...options }: RenderOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `bayn://${path}` : null);
  const services = { ...createTestServices(options), DateTimePicker: TestDateTimePicker };
  await render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));

  return {
    services,
    setNow: (dateTime: string) => act(() => services.clock.setNow(dateTime)),
    /** Starts the app again on the same storage, without waiting for pending writes. */
    async restartApp(restartOptions: RenderOptions = {}) {
      await screen.unmount();
      return renderApp({ ...options, storage: services.storage, ...restartOptions });
    },
  };
}

/** Presses the control with this role and accessible name, once it appears. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await waitFor(() => {
    const match = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
    if (!match) throw new Error(`no text input has the label ${label}`);
    return match;
  });
  await fireEvent.changeText(input, text);
}

/** Chooses an `IsoDate` or `ClockTime` in the open picker. */
export async function pickDateTime(value: string) {
  // Android's picker is a system dialog, so it is not in the layer of an open sheet.
  const picker = await screen.findByTestId('date-time-picker', { includeHiddenElements: true });
  await fireEvent.changeText(picker, value);
  if (Platform.OS === 'ios') await press('Done');
}
