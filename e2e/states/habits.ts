import type { Page } from '@playwright/test';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const SATURDAY = { now: '2027-01-16T13:13:00Z' };
const LONG_NAME = 'Read ten pages of tafsir with the children after Maghrib';

function openWaterHabit(page: Page) {
  return getControl(page, /^Water[,،]/).click();
}

const habitStates: ScreenState[] = [
  { name: 'list', height: 1150 },
  { name: 'empty', parameters: { sample: 'empty' } },
  { name: 'future-day', prepare: (page) => page.getByRole('radio').last().click() },
  { name: 'read-failed', parameters: { failRead: 'habitEntries' } },
  { name: 'edit', prepare: openWaterHabit },
  {
    name: 'form-errors',
    async prepare(page, t) {
      await getControl(page, t('habits.add')).click();
      await getControl(page, t('habits.form.types.COUNT'), 'radio').click();
      await getControl(page, t('habits.form.target'), 'textbox').fill('10000');
      for (const weekday of await page.getByRole('checkbox').all()) await weekday.click();
      await getControl(page, t('common.actions.save')).click();
    },
  },
  {
    name: 'long-name-and-archive',
    height: 1400,
    async prepare(page, t) {
      await openWaterHabit(page);
      await getControl(page, t('habits.form.name'), 'textbox').fill(LONG_NAME);
      await getControl(page, t('habits.form.target'), 'textbox').fill('9999');
      await getControl(page, t('common.actions.save')).click();
      await getControl(page, t('habits.showArchived', { total: 1 })).click();
    },
  },
  {
    name: 'count',
    prepare: (page, t) =>
      getControl(page, t('habits.enterCount', { value: 5, name: 'Water' })).click(),
  },
  {
    name: 'delete',
    async prepare(page, t) {
      await openWaterHabit(page);
      await getControl(page, t('common.actions.delete')).click();
    },
  },
  { name: 'reflection', path: 'reflection', height: 1650 },
  { name: 'reflection-empty', path: 'reflection', parameters: { sample: 'empty' } },
  {
    name: 'reflection-editor',
    path: 'reflection',
    prepare: (page, t) => page.getByRole('button', { name: t('habits.reflection.field') }).click(),
  },
];

export const states: ScreenState[] = habitStates.map((state) => ({
  path: 'habits',
  ...state,
  parameters: { ...SATURDAY, ...state.parameters },
}));
