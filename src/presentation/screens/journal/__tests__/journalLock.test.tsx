import { act, screen } from '@testing-library/react-native';

import { createReminderNotification } from '../../../../../test/createReminderNotification';
import { enterText, press } from '../../../../../test/renderApp';
import type { AuthenticationResult } from '../../../../domain/services/DeviceAuthenticator';
import { ENTRY_PATH, renderJournal } from './renderJournal';

const LOCKED_TITLE = 'Your journal is locked';
const HIDDEN = { includeHiddenElements: true };

function renderLocked(path: string, authentication: AuthenticationResult = 'SUCCEEDED') {
  return renderJournal(path, { isLockEnabled: true, parameters: { authentication } });
}

it.each(['journal', 'journal/entry', ENTRY_PATH])('hides %s until unlocked', async (path) => {
  await renderLocked(path, 'CANCELLED');
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  expect(screen.queryByText(/quiet walk/, HIDDEN)).toBeNull();
  expect(screen.queryByLabelText('Your reflection', HIDDEN)).toBeNull();
});

it('authenticates once for the list and the editor', async () => {
  const { services } = await renderLocked('journal');
  await press(/A quiet walk/);
  await screen.findByDisplayValue('A quiet walk');
  expect(services.deviceAuthenticator.requestCount).toBe(1);
});

it('removes the list, the editor and an open sheet on background', async () => {
  const { setAppState } = await renderLocked('journal');
  await press(/A quiet walk/);
  await press('Add a prompt');
  await setAppState('background');
  expect(screen.queryByText(/quiet walk|Choose a prompt/, HIDDEN)).toBeNull();
  expect(screen.queryByDisplayValue(/quiet walk/, HIDDEN)).toBeNull();
});

it('returns to the draft after unlocking', async () => {
  const { setAppState } = await renderLocked('journal/entry');
  await enterText('Your reflection', 'A draft');
  await setAppState('background');
  await setAppState('active');
  expect(await screen.findByDisplayValue('A draft')).toBeOnTheScreen();
});

it.each([
  ['inactive', 'SUCCEEDED', 'A quiet walk'],
  ['background', 'SUCCEEDED', 'A quiet walk'],
  ['inactive', 'CANCELLED', LOCKED_TITLE],
  ['background', 'CANCELLED', LOCKED_TITLE],
] as const)('prompts once if the prompt emits %s and ends %s', async (appState, result, text) => {
  const { services, setAppState } = await renderLocked('more');
  let closePrompt: (result: AuthenticationResult) => void;
  services.deviceAuthenticator.result = new Promise((resolve) => (closePrompt = resolve));
  await press(/^Journal/);
  await setAppState(appState);
  await act(async () => closePrompt(result));
  await setAppState('active');
  await screen.findByText(text);
  expect(services.deviceAuthenticator.requestCount).toBe(1);
});

it('does not prompt on `active` until the alarm has ended', async () => {
  const { services, setAppState } = await renderLocked('journal');
  const { reminderStore, deviceAuthenticator } = services;
  await screen.findByText('A quiet walk');
  await setAppState('background');
  const notification = createReminderNotification();
  await act(async () =>
    reminderStore.setState({
      activeAlarm: { notification, sound: { kind: 'SILENT' }, stop: jest.fn() },
    }),
  );
  await setAppState('active');
  expect(deviceAuthenticator.requestCount).toBe(1);

  await act(async () => reminderStore.setState({ activeAlarm: null }));
  await setAppState('active');
  expect(deviceAuthenticator.requestCount).toBe(2);
});

it('locks again after leaving the journal', async () => {
  const { services } = await renderLocked('more');
  await press(/^Journal/);
  await screen.findByText('A quiet walk');
  await press('Back');
  services.deviceAuthenticator.result = 'CANCELLED';
  await press(/^Journal/);
  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('enables screen privacy only while the journal is open', async () => {
  const { services } = await renderLocked('journal');
  await screen.findByText('A quiet walk');
  expect(services.screenPrivacy.isEnabled).toBe(true);
  await press('Back');
  expect(services.screenPrivacy.isEnabled).toBe(false);
});

it('opens with a notice after the device passcode is removed', async () => {
  await renderLocked('journal', 'NO_PASSCODE');
  await screen.findByText('A quiet walk');
  expect(screen.getByText(/Your phone has no passcode/)).toBeOnTheScreen();
});

it.each([
  ['SUCCEEDED', false],
  ['NO_PASSCODE', false],
  ['CANCELLED', true],
  ['FAILED', true],
] as const)('after %s on turning the lock off, enabled is %s', async (result, checked) => {
  await renderLocked('settings', result);
  await press(/^Journal lock/, 'switch');
  expect(await screen.findByRole('switch', { name: /^Journal lock/, checked })).toBeOnTheScreen();
});

it('turns the lock on after an explanation', async () => {
  await renderJournal('settings');
  await press(/^Journal lock/, 'switch');
  await press('Turn on the lock');
  expect(
    await screen.findByRole('switch', { name: /^Journal lock/, checked: true }),
  ).toBeOnTheScreen();
});

it('does not turn the lock on without a device passcode', async () => {
  await renderJournal('settings', { parameters: { authentication: 'NO_PASSCODE' } });
  await press(/^Journal lock/, 'switch');
  await press('Turn on the lock');
  await screen.findByText(/Set a passcode/);
  expect(screen.getByRole('switch', { name: /^Journal lock/ })).not.toBeChecked();
});
