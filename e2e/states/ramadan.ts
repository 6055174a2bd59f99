import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const path = 'ramadan';
const MID_RAMADAN = '2027-02-19T13:13:00Z';
const settings = JSON.stringify({ ramadanMode: true, suhoorAlarmMinutes: 45 });
const offsets = { fajr: 5, sunrise: 0, dhuhr: 0, asr: 0, maghrib: -3, isha: 0 };

const openLog: ScreenState['prepare'] = (page, t) =>
  getControl(page, t('ramadan.views.log'), 'radio').click();

export const states: ScreenState[] = [
  { name: 'overview', path, parameters: { now: MID_RAMADAN, settings }, height: 1000 },
  { name: 'log', path, parameters: { now: MID_RAMADAN }, height: 1250, prepare: openLog },
  { name: 'before-ramadan', path, parameters: { sample: 'empty', clock: '12' } },
  { name: 'no-location', path, parameters: { sample: 'empty', city: 'none' } },
  {
    name: 'day-status',
    path,
    parameters: { now: MID_RAMADAN },
    async prepare(page, t) {
      await openLog(page, t);
      await page
        .getByRole('button', { name: new RegExp(`^${t('ramadan.day', { day: 5 })}[,،]`) })
        .click();
    },
  },
  {
    name: 'sighting-answer',
    path,
    parameters: { now: MID_RAMADAN },
    async prepare(page, t) {
      await openLog(page, t);
      await page.getByRole('button', { name: t('ramadan.sighting.START.row') }).click();
    },
  },
  {
    name: 'makeup-errors',
    path,
    parameters: { sample: 'empty', now: MID_RAMADAN },
    async prepare(page, t) {
      await getControl(page, t('ramadan.makeup.log')).click();
      await getControl(page, t('common.actions.save')).click();
    },
  },
  {
    name: 'earlier-days',
    path,
    prepare: (page, t) =>
      page.getByRole('button', { name: t('ramadan.makeup.earlierTitle') }).click(),
  },
  {
    name: 'makeup-history',
    path,
    prepare: (page, t) => page.getByRole('button', { name: t('ramadan.makeup.history') }).click(),
  },
  { name: 'today-suggestion', parameters: { now: MID_RAMADAN } },
  { name: 'today-fasting', parameters: { now: MID_RAMADAN, settings }, height: 1100 },
  {
    name: 'today-shortened',
    parameters: {
      now: '2027-02-19T20:00:00Z',
      settings: JSON.stringify({ ramadanMode: true, offsets }),
    },
    height: 1100,
  },
  { name: 'today-sighting', parameters: { now: '2027-02-06T19:00:00Z', settings }, height: 1200 },
  {
    name: 'thirtieth-day',
    path,
    parameters: { now: '2027-03-08T19:00:00Z', settings },
    prepare: (page) => page.getByRole('radio').last().click(),
  },
  { name: 'before-fajr-of-eid', path, parameters: { now: '2027-03-09T03:30:00Z', settings } },
  { name: 'today-after-eid', parameters: { now: '2027-03-11T13:00:00Z', settings }, height: 1000 },
];
