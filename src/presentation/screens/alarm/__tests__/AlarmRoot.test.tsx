import { act, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  ASR_TIME,
  createReminderNotification,
} from '../../../../../test/createReminderNotification';
import { createTestServices } from '../../../../../test/createTestServices';
import { press } from '../../../../../test/renderApp';
import { runAlarm } from '../../../../domain/reminders/runAlarm';
import { AlarmRoot } from '../AlarmRoot';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

async function renderAlarmRoot() {
  const services = { ...createTestServices({ now: ASR_TIME }), DateTimePicker: () => null };
  await render(<AlarmRoot services={services} />);
  return services;
}

beforeEach(() => exitApp.mockReset());

it('shows an alarm that starts after the activity, with only its two controls', async () => {
  const services = await renderAlarmRoot();
  await act(() => void runAlarm(services, createReminderNotification()));
  expect(await screen.findByRole('heading', { name: 'Asr' })).toBeOnTheScreen();
  expect(screen.getByText('Chime')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(2);
  expect(exitApp).not.toHaveBeenCalled();
  await press('Stop');
});

it.each(['Stop', 'Snooze 5 min'])('closes the activity on %s', async (name) => {
  const services = await renderAlarmRoot();
  await act(() => void runAlarm(services, createReminderNotification()));
  await press(name);
  await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(1), { timeout: 4000 });
});

it('closes the activity when no alarm starts', async () => {
  await renderAlarmRoot();
  await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(1));
});
