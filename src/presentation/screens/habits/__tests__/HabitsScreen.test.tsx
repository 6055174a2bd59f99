import { screen } from '@testing-library/react-native';

import { createHabit, createHabitEntries } from '../../../../../test/habitFactories';
import { enterText, press, renderApp } from '../../../../../test/renderApp';
import type { Habit } from '../../../../core/habits/habitSchema';
import { habitCollection, habitEntryCollection } from '../../../../data/collections/habits';

const THURSDAY_NOON = '2027-01-14T12:00:00Z';

/** Renders Habits on Thursday 14 January, with 8 logged from Monday to Wednesday. */
function renderHabit(fields: Partial<Habit> = {}) {
  const habit = createHabit(fields);
  return renderApp({
    path: 'habits',
    now: THURSDAY_NOON,
    seed({ addRecords }) {
      addRecords(habitCollection, [habit]);
      addRecords(
        habitEntryCollection,
        createHabitEntries(habit, ['2027-01-11', '2027-01-12', '2027-01-13']),
      );
    },
  });
}

async function enterCount(count: string) {
  await press(/Enter a count for Water/);
  await enterText('Count', count);
  await press('Save');
}

async function addWaterAndLogThreeDays() {
  await renderApp({ path: 'habits', now: THURSDAY_NOON });
  await press('Water, 8 a day');
  await press('Save');
  for (const day of ['Monday 11', 'Tuesday 12', 'Wednesday 13']) {
    await press(`${day} January 2027`, 'radio');
    await enterCount('8');
  }
}

it('acceptance check 6: reads 3/7 after 8 of 8 on three days, and shows no streak', async () => {
  await addWaterAndLogThreeDays();
  expect(await screen.findByText('3/7')).toBeOnTheScreen();
  expect(screen.queryByText(/streak|in a row/i)).toBeNull();
});

it.each([
  ['Pray on time, 5 a day', 'Pray on time'],
  ['Read Quran, Every day', 'Read Quran'],
  ['Water, 8 a day', 'Water'],
  ['Exercise, Mon, Wed, Sat', 'Exercise'],
])('opens the starting point "%s" in the form', async (label, expectedName) => {
  await renderApp({ path: 'habits' });
  await press(label);
  expect(await screen.findByDisplayValue(expectedName)).toBeOnTheScreen();
});

describe('a failed read', () => {
  async function openUnreadableWeek() {
    const { services } = await renderHabit({ startDate: '2026-12-01' });
    await press('Previous week');
    services.storage.failingReadKey = 'habitEntries/2026-12';
    await press('Previous week');
    await screen.findByText('This week is unavailable right now.');
    return services;
  }

  it('shows its message once, and no counts', async () => {
    await openUnreadableWeek();
    expect(screen.getAllByText(/couldn’t be read/)).toHaveLength(1);
    expect(screen.queryByText(/^0 of 8|^0\/7/)).toBeNull();
  });

  it('leaves other weeks usable', async () => {
    await openUnreadableWeek();
    await press('Today');
    expect(await screen.findByText('3/7')).toBeOnTheScreen();
  });

  it('shows the week after a successful retry', async () => {
    const services = await openUnreadableWeek();
    services.storage.failingReadKey = undefined;
    await press('Try again');
    expect(await screen.findByText('0 of 8')).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  it('accepts a day of an earlier week, before the habit was created', async () => {
    await renderHabit({ startDate: '2027-01-11' });
    await press('Previous week');
    await enterCount('8');
    expect(await screen.findByText('1/7')).toBeOnTheScreen();
  });

  it('shows an archived habit on a day when it was active', async () => {
    await renderApp({
      path: 'habits',
      now: THURSDAY_NOON,
      seed: ({ addRecords }) =>
        addRecords(habitCollection, [createHabit(), createHabit({ name: 'Walk' })]),
    });
    await press('Water, 0 of 8. Edit');
    await press('Archive');
    await press('Monday 11 January 2027', 'radio');
    expect(await screen.findByRole('button', { name: 'Increase Water' })).toBeOnTheScreen();
  });

  it('counts up and down', async () => {
    await renderHabit();
    await press('Increase Water');
    await press('Increase Water');
    await press('Decrease Water');
    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
  });

  it('accepts a count above the target in Arabic-Indic digits', async () => {
    await renderHabit();
    await enterCount('١٢');
    expect(await screen.findByText('12 of 8')).toBeOnTheScreen();
  });

  it('keeps a tick after a restart', async () => {
    const { restartApp } = await renderHabit({ type: 'BOOL', target: 1 });
    await press('Water', 'checkbox');
    await restartApp({ path: 'habits' });
    expect(await screen.findByRole('checkbox', { name: 'Water' })).toBeChecked();
  });

  it('has no control on a future day', async () => {
    await renderHabit();
    await press('Friday 15 January 2027', 'radio');
    expect(screen.queryByRole('button', { name: /Increase|Enter a count/ })).toBeNull();
    expect(screen.getByText('You can check in when this day comes.')).toBeOnTheScreen();
  });

  it('moves to the new day at midnight', async () => {
    const { setNow } = await renderHabit();
    await press('Increase Water');
    await setNow('2027-01-15T00:01:00Z');
    expect(screen.getByText('0 of 8')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('keeps 3/7 when the target is raised on the day of creation', async () => {
    await addWaterAndLogThreeDays();
    await press('Thursday 14 January 2027', 'radio');
    await press('Water, 0 of 8. Edit');
    await enterText('Daily target', '10');
    await press('Save');
    expect(await screen.findByText('0 of 10')).toBeOnTheScreen();
    expect(screen.getByText('3/7')).toBeOnTheScreen();
  });

  it('opens a habit that is inactive on the selected day', async () => {
    await renderHabit({ weekdays: [1, 3] });
    await press('Water, 8 a day · Mon, Wed');
    expect(await screen.findByDisplayValue('Water')).toBeOnTheScreen();
  });

  it('shows the errors of all fields at once', async () => {
    await renderHabit({ weekdays: [4] });
    await press(/Edit$/);
    await enterText('Name', ' ');
    await enterText('Daily target', '0');
    await press('Thursday', 'checkbox');
    await press('Save');
    expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
      'Give the habit a name.',
      'Enter a whole number from 1 to 9,999.',
      'Choose at least one day.',
    ]);
  });

  it('restores an archived habit with its history', async () => {
    await renderHabit({ target: 7 });
    await press(/Edit$/);
    await press('Archive');
    await press('Show archived (1)');
    await press('Water, 7 a day');
    await press('Restore');
    expect(await screen.findByText('3/7')).toBeOnTheScreen();
  });

  it('deletes a habit after confirmation', async () => {
    const { services } = await renderHabit();
    await press(/Edit$/);
    await press('Delete');
    await screen.findByText('Delete “Water”?');
    await press('Delete');
    await screen.findByText('“Water” is deleted.');
    expect(await services.repository.load(habitCollection)).toEqual([]);
  });

  it('keeps a habit when its deletion is cancelled', async () => {
    const { services } = await renderHabit();
    await press(/Edit$/);
    await press('Delete');
    await press('Cancel');
    expect(await services.repository.load(habitCollection)).toHaveLength(1);
  });
});
