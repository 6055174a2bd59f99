import { screen } from '@testing-library/react-native';

import { createTestTask, TUESDAY } from '../../../../../test/plannerFixtures';
import { expectTitles, seedTasks } from '../../../../../test/plannerScreens';
import { enterText, press, renderApp } from '../../../../../test/renderApp';

test('adds the first task to the current interval and keeps it after a restart', async () => {
  const { restartApp } = await renderApp();
  await press('Add the first task');
  await enterText('Title', 'Call Yusuf');
  await press('Save');
  await expectTitles('Dhuhr – Asr', ['Call Yusuf']);
  await restartApp();
  await expectTitles('Dhuhr – Asr', ['Call Yusuf']);
});

test('completes a task', async () => {
  await renderApp({ seed: seedTasks([createTestTask('Report')]) });
  await press('Report', 'checkbox');
  expect(await screen.findByRole('checkbox', { name: 'Report', checked: true })).toBeVisible();
});

test('saves an edit that changes only the category', async () => {
  await renderApp({ seed: seedTasks([createTestTask('Report')]) });
  await press('Report, Work');
  await press('Rest', 'radio');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Report, Rest' })).toBeVisible();
});

test('restores a deleted task with undo', async () => {
  await renderApp({ seed: seedTasks([createTestTask('Report')]) });
  await press('Report, Work');
  await press('Delete task');
  await screen.findByText('Add the first task');
  await press('Undo');
  await expectTitles('Dhuhr – Asr', ['Report']);
});

test('shows earlier intervals on request', async () => {
  await renderApp({ seed: seedTasks([createTestTask('Stand-up', { startTime: '09:00' })]) });
  expect(screen.queryByText('Stand-up')).toBeNull();
  await press('Show earlier · 1 task');
  await expectTitles('Sunrise – Dhuhr', ['Stand-up']);
});

test('starts with the previous evening after midnight, followed by the new day', async () => {
  const tasks = [
    createTestTask('Night', { interval: 'ISHA_FAJR' }),
    createTestTask('Noon', { date: TUESDAY }),
  ];
  await renderApp({ now: '2027-01-12T00:30:00Z', seed: seedTasks(tasks) });
  expect(await screen.findByRole('button', { name: /^Isha, .*Now/ })).toBeVisible();
  expect(screen.getAllByText(/^(Night|Noon)$/).map(({ children }) => children[0])).toEqual([
    'Night',
    'Noon',
  ]);
});
