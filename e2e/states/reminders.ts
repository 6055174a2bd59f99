import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fireReminder } from '../support/fireReminder';
import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const parameters = { reminders: 'mixed' };

function openRow(page: Page, title: string) {
  return getControl(page, new RegExp(`^${title},`)).click();
}

async function chooseRecording(page: Page, t: TFunction) {
  await openRow(page, t('reminders.sound.standardRecording'));
  await getControl(page, t('reminders.sound.choose')).click();
}

async function chooseAdhanInOnboarding(page: Page, t: TFunction) {
  await getControl(page, t('onboarding.welcome.skip')).click();
  await getControl(page, t('common.actions.continue')).click();
  await getControl(page, new RegExp(`^${t('reminders.modes.ADHAN.title')},`), 'radio').click();
}

export const states: ScreenState[] = [
  { name: 'settings', path: 'reminders', parameters, height: 1100 },
  {
    name: 'prayer',
    path: 'reminders',
    parameters,
    prepare: (page, t) => openRow(page, t('common.timeNames.fajr')),
  },
  {
    name: 'recording',
    path: 'reminders',
    parameters: {
      fileName: 'Adhan from the Prophet’s Mosque in Madinah (complete recording, 2026).mp3',
    },
    prepare: chooseRecording,
  },
  {
    name: 'recording-removal',
    path: 'reminders',
    async prepare(page, t) {
      await chooseRecording(page, t);
      await getControl(page, t('reminders.sound.remove')).click();
    },
  },
  {
    name: 'recording-refused',
    path: 'reminders',
    parameters: { file: 'large' },
    prepare: chooseRecording,
  },
  {
    name: 'status',
    path: 'reminders/status',
    parameters,
    height: 1200,
    prepare: (page, t) => page.getByText(t('reminders.status.renewal.android')).waitFor(),
  },
  {
    name: 'status-denied',
    path: 'reminders/status',
    parameters: { ...parameters, denied: 'NOTIFICATIONS,EXACT_ALARMS,FULL_SCREEN,BATTERY' },
    height: 1100,
  },
  { name: 'status-paused', path: 'reminders/status', parameters: { pause: 'open' }, height: 1200 },
  {
    name: 'status-no-location',
    path: 'reminders/status',
    parameters: { sample: 'empty', city: 'none', platform: 'ios' },
  },
  { name: 'banner', parameters: { denied: 'NOTIFICATIONS' } },
  {
    name: 'alarm',
    parameters: { ...parameters, now: '2027-01-11T16:00:00Z', settings: '{"adhanSilent":true}' },
    prepare: (page) => fireReminder(page, '2027-01-11/MAGHRIB/ADHAN'),
  },
  {
    name: 'alarm-suhoor',
    parameters: {
      now: '2027-02-15T03:00:00Z',
      clock: '12',
      settings: '{"ramadanMode":true,"suhoorAlarmMinutes":45}',
    },
    prepare: (page) => fireReminder(page, '2027-02-15/FAJR/SUHOOR'),
  },
  {
    name: 'onboarding-ios',
    parameters: { sample: 'none', platform: 'ios' },
    prepare: chooseAdhanInOnboarding,
  },
  {
    name: 'onboarding-sound',
    parameters: { sample: 'none', denied: 'EXACT_ALARMS' },
    async prepare(page, t) {
      await chooseAdhanInOnboarding(page, t);
      await getControl(page, t('onboarding.reminders.allow')).click();
    },
  },
];
