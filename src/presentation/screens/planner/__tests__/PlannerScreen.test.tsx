import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSeries, createTestTask, TUESDAY } from '../../../../../test/plannerFixtures';
import { enterTimedTask, expectTitles, seedTasks } from '../../../../../test/plannerScreens';
import { enterText, pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import * as formatTask from '../formatTask';

const TUESDAY_LABEL = 'Tuesday 12 January 2027';

function renderPlanner(...records: Parameters<typeof seedTasks>) {
  return renderApp({ path: 'planner', seed: seedTasks(...records) });
}

describe('the task form', () => {
  test('acceptance check 5: a task that starts after Asr moves to Asr–Maghrib', async () => {
    await renderPlanner([]);
    await press(/Dhuhr – Asr, .* free/);
    await enterTimedTask('Call Yusuf', '15:00');
    await press('Save');
    await expectTitles('Asr – Maghrib', ['Call Yusuf']);
    expect(screen.getByText('Moved to Asr – Maghrib to match its start time.')).toBeOnTheScreen();
  });

  test('says that 01:00 in Monday’s night is on Tuesday, and lists it before Tuesday’s Fajr', async () => {
    await renderPlanner([]);
    await press('Add a task, Isha – Fajr');
    await enterTimedTask('Tahajjud', '01:00');
    expect(await screen.findByText(/01:00 is early on Tuesday/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Date, ${TUESDAY_LABEL}` })).toBeOnTheScreen();
    await press('Save');
    await press(TUESDAY_LABEL, 'radio');
    await expectTitles('Before Fajr', ['Tahajjud']);
  });

  test('shows errors under the fields and keeps the text', async () => {
    await renderPlanner([]);
    await press('New task');
    await enterText('Duration in minutes', '1441');
    await press('Save');
    expect(await screen.findByText('Give the task a title.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number of minutes from 1 to 1,440.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1441')).toBeOnTheScreen();
  });

  test('asks for a weekday if none is chosen', async () => {
    await renderPlanner([]);
    await press('New task');
    await press('Some days', 'radio');
    await press('Monday', 'checkbox');
    await press('Save');
    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  });
});

describe('the day view', () => {
  test('offers to set a location if there is none', async () => {
    await renderApp({ path: 'planner', settings: { latitude: null, longitude: null } });
    expect(await screen.findByRole('button', { name: 'Set location' })).toBeOnTheScreen();
  });

  test.each([
    [TUESDAY, TUESDAY_LABEL],
    ['2027-02-30', 'Monday 11 January 2027'],
    ['9999-01-01', 'Monday 11 January 2027'],
  ])('opens the linked date %s at %s', async (date, name) => {
    await renderApp({ path: `planner?date=${date}` });
    expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
  });

  test('returns from a chosen date to the current one at the next Fajr', async () => {
    const { setNow } = await renderPlanner([]);
    await press('Previous week');
    await setNow('2027-01-12T07:00:00Z');
    expect(screen.getByRole('radio', { name: TUESDAY_LABEL, checked: true })).toBeOnTheScreen();
  });

  test('says that an interval is overfilled and that a task runs into a prayer', async () => {
    await renderPlanner([
      createTestTask('Report', { durationMin: 120 }),
      createTestTask('Call', { startTime: '16:00', durationMin: 30 }),
    ]);
    expect(await screen.findByText('11 min over')).toBeOnTheScreen();
    expect(screen.getByText('Runs into Maghrib')).toBeOnTheScreen();
  });

  test('re-renders only the card of a completed task', async () => {
    await renderPlanner([createTestTask('A'), createTestTask('B')], [createTestSeries('C')]);
    await expectTitles('Dhuhr – Asr', ['C', 'A', 'B']);
    const summarySpy = jest.spyOn(formatTask, 'formatTaskSummary');
    await press('A', 'checkbox');
    await screen.findByRole('checkbox', { name: 'A', checked: true });
    expect(summarySpy.mock.calls.map(([, { title }]) => title)).toEqual(['A']);
  });
});

describe('the task menu', () => {
  test('clears the start time in another interval, and restores it with undo', async () => {
    await renderPlanner([createTestTask('Call', { startTime: '12:30' })]);
    await press('Options for Call');
    await press('Move to another interval');
    await press(/^Maghrib – Isha/, 'radio');
    await expectTitles('Maghrib – Isha', ['Call']);
    await press('Undo');
    expect(await screen.findByRole('button', { name: 'Call, 12:30 · Work' })).toBeOnTheScreen();
  });

  test.each([
    ['Move to another date', []],
    ['Copy to another date', ['Call']],
  ])('%s leaves %j on the first date', async (actionName, expectedTitles) => {
    await renderPlanner([createTestTask('Call')]);
    await press('Options for Call');
    await press(actionName);
    await pickDateTime('2027-01-13');
    await expectTitles('Dhuhr – Asr', expectedTitles);
    await press('Wednesday 13 January 2027', 'radio');
    await expectTitles('Dhuhr – Asr', ['Call']);
  });

  test('is available as accessibility actions', async () => {
    await renderPlanner([createTestTask('A'), createTestTask('B')]);
    const card = await screen.findByRole('button', { name: 'A, Work' });
    expect(card.props.accessibilityActions).toContainEqual({
      name: 'moveDown',
      label: 'Move down',
    });
    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
    await expectTitles('Dhuhr – Asr', ['B', 'A']);
  });
});

describe('yesterday’s tasks', () => {
  const tasks = [
    createTestTask('Open', { date: '2027-01-10' }),
    createTestTask('Done', { date: '2027-01-10', done: true }),
  ];

  test('are brought forward if they are unfinished', async () => {
    await renderPlanner(tasks);
    await press('Bring to today');
    await expectTitles('Dhuhr – Asr', ['Open']);
  });

  test('are not offered between midnight and Fajr', async () => {
    const { setNow } = await renderPlanner(tasks);
    await screen.findByText('Bring to today');
    await setNow('2027-01-12T00:30:00Z');
    expect(screen.queryByText('Bring to today')).toBeNull();
  });

  test('are not offered again after a dismissal', async () => {
    const { restartApp } = await renderPlanner(tasks);
    await press('Dismiss');
    await restartApp({ path: 'planner' });
    await expectTitles('Dhuhr – Asr', []);
    expect(screen.queryByText('Bring to today')).toBeNull();
  });
});

describe('recurring tasks', () => {
  test('asks for the scope of an edit and applies it to the following days', async () => {
    await renderPlanner([], [createTestSeries('Nap')]);
    await press('Nap, Daily');
    await enterText('Title', 'Rest');
    await press('Save');
    await press('This and the following days');
    await press(TUESDAY_LABEL, 'radio');
    await expectTitles('Dhuhr – Asr', ['Rest']);
    await press('Previous week');
    await expectTitles('Dhuhr – Asr', ['Nap']);
  });

  test('deletes only the chosen occurrence of a past day', async () => {
    await renderApp({
      path: 'planner?date=2027-01-05',
      seed: seedTasks([], [createTestSeries('Nap')]),
    });
    await press('Options for Nap');
    await press('Delete');
    await expectTitles('Dhuhr – Asr', []);
    await press('Wednesday 6 January 2027', 'radio');
    await expectTitles('Dhuhr – Asr', ['Nap']);
  });

  test('adds an edited starting point', async () => {
    await renderApp({ path: 'recurring-tasks' });
    await press(/^Surah al-Kahf/);
    await enterText('Minutes', '45');
    await press('Save');
    expect(await screen.findByText('45 min before Dhuhr · 30 min · Fri')).toBeOnTheScreen();
  });

  test('deletes a series from its list', async () => {
    await renderApp({ path: 'recurring-tasks', seed: seedTasks([], [createTestSeries('Nap')]) });
    await press('Nap, Dhuhr – Asr · Daily');
    await press('Delete task');
    expect(await screen.findByText(/^Plan something once/)).toBeOnTheScreen();
  });
});

test('names the location’s time zone when the device is in another', async () => {
  await renderApp({ path: 'planner', parameters: { timezone: 'America/New_York' } });
  expect(await screen.findByText('Times are in London time (UTC+0).')).toBeOnTheScreen();
});
