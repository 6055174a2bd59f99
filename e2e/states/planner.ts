import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'planner';

async function openNewTask(page: Page, t: TFunction) {
  await getControl(page, t('planner.form.addTitle')).click();
}

function getHandle(page: Page, t: TFunction, title: string) {
  return getControl(page, t('planner.task.options', { title }));
}

export const states: ScreenState[] = [
  { name: 'day', path },
  { name: 'conflicts', path, height: 1750, parameters: { tasks: 'conflicts', clock: '12' } },
  { name: 'empty', path, parameters: { sample: 'empty' } },
  { name: 'no-location', path, parameters: { sample: 'empty', city: 'none' } },
  { name: 'carry-over', path, parameters: { tasks: 'open', now: '2027-01-11T07:00:00Z' } },
  {
    name: 'dragging',
    path,
    async prepare(page, t) {
      // The handles get their gestures after the last row has rendered.
      await getControl(page, t('planner.copyDay')).click({ trial: true });
      await getHandle(page, t, 'Lunch with Mum').hover();
      const { x, y } = (await getHandle(page, t, 'Short nap').boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x, y + 40, { steps: 8 });
      await page.getByTestId('drop-indicator').waitFor();
    },
  },
  { name: 'menu', path, prepare: (page, t) => getHandle(page, t, 'Short nap').click() },
  {
    name: 'move-to-interval',
    path,
    async prepare(page, t) {
      await getHandle(page, t, 'Short nap').click();
      await getControl(page, t('planner.actions.moveToInterval')).click();
    },
  },
  { name: 'new-task', path, prepare: openNewTask },
  {
    name: 'edit-task',
    path,
    height: 1300,
    prepare: (page) => getControl(page, /^Lunch with Mum, /).click(),
  },
  {
    name: 'form-errors',
    path,
    height: 1500,
    async prepare(page, t) {
      await openNewTask(page, t);
      await getControl(page, t('planner.form.startTypes.RELATIVE'), 'radio').click();
      await getControl(page, t('planner.form.offset'), 'textbox').fill('20');
      await getControl(page, t('planner.form.duration'), 'textbox').fill('2000');
      await getControl(page, t('planner.form.repeatTypes.WEEKDAYS'), 'radio').click();
      await getControl(page, t('common.actions.save')).click();
    },
  },
  {
    name: 'recurring-scope',
    path,
    async prepare(page, t) {
      await getHandle(page, t, 'Read Quran').click();
      await getControl(page, t('planner.actions.delete')).click();
    },
  },
  {
    name: 'today-tasks',
    height: 1750,
    prepare: (page, t) => getControl(page, t('planner.today.showEarlier', { count: 2 })).click(),
  },
  { name: 'recurring', path: 'recurring-tasks' },
  { name: 'recurring-empty', path: 'recurring-tasks', parameters: { sample: 'empty' } },
];
