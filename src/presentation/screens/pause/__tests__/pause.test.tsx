import { screen } from '@testing-library/react-native';

import { createHabit, createPausePeriod } from '../../../../../test/habitFactories';
import { pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import type { PausePeriod } from '../../../../core/pause/pausePeriodSchema';
import { habitCollection } from '../../../../data/collections/habits';
import { pausePeriodCollection } from '../../../../data/collections/pause';

const OPEN_PAUSE_NOTICE = 'Reminders and habits are paused.';

function renderPaused(path: string, fields: Partial<PausePeriod> = {}) {
  return renderApp({
    path,
    seed({ addRecords }) {
      addRecords(habitCollection, [createHabit()]);
      addRecords(pausePeriodCollection, [createPausePeriod(fields)]);
    },
  });
}

describe('the sheet', () => {
  async function openSheet() {
    const app = await renderApp({ path: 'settings' });
    await press(/^Pause, /);
    return app;
  }

  it('stores only the dates and what is paused', async () => {
    const { services } = await openSheet();
    await press(/^Last day/);
    await pickDateTime('2027-02-19');
    await press(/^Habits/, 'switch');
    await press('Start pause');
    await screen.findByText('On through Fri 19 Feb');
    expect(await services.repository.load(pausePeriodCollection)).toEqual([
      {
        id: expect.any(String),
        startDate: '2027-01-11',
        endDate: '2027-02-19',
        pausesReminders: true,
        pausesHabits: false,
      },
    ]);
  });

  it('rejects a first day after the last day', async () => {
    await openSheet();
    await press(/^Last day/);
    await pickDateTime('2027-01-12');
    await press(/^First day/);
    await pickDateTime('2027-01-13');
    await press('Start pause');
    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be before the first day/);
  });

  it('rejects a pause of nothing until a switch is on again', async () => {
    await openSheet();
    await press(/^Habits/, 'switch');
    await press(/^Prayer reminders/, 'switch');
    await press('Start pause');
    await screen.findByText('Choose reminders, habits or both.');
    await press(/^Prayer reminders/, 'switch');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('confirms a pause that starts later', async () => {
    await openSheet();
    await press(/^First day/);
    await pickDateTime('2027-01-20');
    await press('Start pause');
    expect(await screen.findByText('Pause saved.')).toBeOnTheScreen();
  });

  it('removes an upcoming pause', async () => {
    await renderPaused('settings', { startDate: '2027-01-20' });
    await press('Pause, Starts Wed 20 Jan');
    await press('Remove this pause');
    expect(await screen.findByText('Take a break from reminders or habits')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('shows the times and no prompt to mark a prayer', async () => {
    await renderPaused('');
    await screen.findByText(OPEN_PAUSE_NOTICE);
    expect(screen.getByLabelText('Dhuhr 12:08')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark Dhuhr as prayed' })).toBeNull();
  });

  it('prompts again after Resume', async () => {
    await renderPaused('');
    await press('Resume');
    expect(await screen.findByRole('button', { name: 'Mark Dhuhr as prayed' })).toBeOnTheScreen();
  });

  it('restores the pause on Undo', async () => {
    await renderPaused('');
    await press('Resume');
    await press('Undo');
    expect(await screen.findByText(OPEN_PAUSE_NOTICE)).toBeOnTheScreen();
  });

  it('removes the notice after the last day', async () => {
    const { setNow } = await renderPaused('', { endDate: '2027-01-11' });
    await screen.findByText('Reminders and habits are paused through Mon 11 Jan.');
    await setNow('2027-01-12T09:00:00Z');
    expect(screen.queryByText(/paused/)).toBeNull();
  });
});

describe('Habits', () => {
  it('has no check-in on a paused day', async () => {
    await renderPaused('habits', { endDate: '2027-01-12' });
    await screen.findByText('0/5');
    expect(screen.queryByRole('button', { name: 'Increase Water' })).toBeNull();
  });

  it('reaches a finished pause from one of its days', async () => {
    await renderPaused('habits', { startDate: '2027-01-04', endDate: '2027-01-05' });
    await press('Previous week');
    await press('Edit pause');
    await press('Remove this pause');
    expect(await screen.findByText('0/7')).toBeOnTheScreen();
  });
});
