import type { Page } from '@playwright/test';

import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'calendar';
const DHU_AL_HIJJAH = '2027-05-14T12:00:00Z';

function selectView(view: 'timetable' | 'events'): ScreenState['prepare'] {
  return (page, t) => getControl(page, t(`calendar.views.${view}`), 'radio').click();
}

function openEvent(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export const states: ScreenState[] = [
  { name: 'month', path, height: 1000 },
  { name: 'dhu-al-hijjah', path, parameters: { now: DHU_AL_HIJJAH }, height: 1100 },
  { name: 'timetable', path, prepare: selectView('timetable') },
  {
    name: 'timetable-estimated',
    path,
    parameters: { now: '2027-07-02T12:00:00Z', clock: '12' },
    prepare: selectView('timetable'),
  },
  {
    name: 'timetable-no-location',
    path,
    parameters: { sample: 'empty', city: 'none' },
    prepare: selectView('timetable'),
  },
  { name: 'events', path, prepare: selectView('events') },
  {
    name: 'day',
    path,
    parameters: { now: DHU_AL_HIJJAH },
    prepare: (page) => page.getByRole('button', { name: /^9[,،]/ }).click(),
  },
  {
    name: 'amal',
    path,
    parameters: { now: '2027-02-20T12:00:00Z' },
    async prepare(page, t) {
      await openEvent(page, t('calendar.events.lastTenNights.name'));
      await page
        .getByRole('button', { name: t('calendar.addToPlanner') })
        .first()
        .click();
    },
  },
  {
    name: 'practice-differs',
    path,
    prepare: (page, t) => openEvent(page, t('calendar.events.midShaban.name')),
  },
  { name: 'today-mention', parameters: { now: DHU_AL_HIJJAH }, height: 1100 },
];
