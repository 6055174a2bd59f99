import { screen, waitFor, within } from '@testing-library/react-native';

import type { SampleWriter } from '../dev/samples/createSampleWriter';
import { enterText, pickDateTime, press } from './renderApp';
import type { RecurringTask, Task } from '../src/core/planner/taskSchema';
import { recurringTaskCollection, taskCollection } from '../src/data/collections/planner';

export function seedTasks(tasks: Task[], recurringTasks: RecurringTask[] = []) {
  return ({ addRecords }: SampleWriter) => {
    addRecords(taskCollection, tasks);
    addRecords(recurringTaskCollection, recurringTasks);
  };
}

export function expectTitles(sectionName: string, expectedTitles: string[]) {
  return waitFor(() => {
    const checkboxes = within(screen.getByLabelText(sectionName)).queryAllByRole('checkbox');
    expect(checkboxes.map(({ props }) => props.accessibilityLabel)).toEqual(expectedTitles);
  });
}

export async function enterTimedTask(title: string, startTime: string) {
  await enterText('Title', title);
  await press('Clock time', 'radio');
  await press(/^Start time/);
  await pickDateTime(startTime);
}
