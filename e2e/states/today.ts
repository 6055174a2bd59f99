import { getControl } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';

const openIntention: ScreenState['prepare'] = (page, t) =>
  page.getByRole('button', { name: t('today.intention.title') }).click();

export const states: ScreenState[] = [
  { name: 'afternoon' },
  { name: 'whole-day', height: 1700 },
  { name: 'first-day', parameters: { sample: 'empty', now: '2027-01-15T10:05:00Z', clock: '12' } },
  { name: 'fajr', parameters: { now: '2027-01-11T07:00:00Z' } },
  { name: 'after-midnight', parameters: { now: '2027-01-12T00:30:00Z' } },
  { name: 'late-evening', parameters: { now: '2027-01-11T19:10:00Z' } },
  { name: 'no-location', parameters: { sample: 'empty', city: 'none' } },
  { name: 'other-timezone', parameters: { city: 'makkah' } },
  { name: 'estimation-starts', parameters: { now: '2027-05-23T12:00:00Z' } },
  {
    name: 'notices',
    parameters: { failRead: 'intentions' },
    height: 1000,
    prepare: (page) =>
      page.evaluate(() => previewServices.deviceLocale.setPreferences({ timezone: 'Asia/Riyadh' })),
  },
  {
    name: 'day-times',
    async prepare(page, t) {
      await page.getByRole('button').first().click();
      await getControl(page, t('today.dayTimes.previousDay')).click();
    },
  },
  { name: 'intention', prepare: openIntention },
  {
    name: 'intention-too-long',
    async prepare(page, t) {
      await openIntention(page, t);
      await page.getByRole('textbox').fill('Be patient. '.repeat(26));
      await getControl(page, t('common.actions.save')).click();
    },
  },
  {
    name: 'discard-dialog',
    async prepare(page, t) {
      await openIntention(page, t);
      await page.getByRole('textbox').fill('Walk to the mosque');
      await getControl(page, t('common.actions.close')).click();
    },
  },
  {
    name: 'crash',
    async prepare(page, t) {
      await getControl(page, t('planner.addTask')).waitFor();
      await page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        previewServices.deviceLocale.setPreferences({ firstWeekday: Number.NaN });
      });
      await getControl(page, t('common.tabs.Habits'), 'tab').click();
      await page.getByText(t('common.errors.crashTitle')).waitFor();
    },
  },
  {
    name: 'newer-version',
    async prepare(page, t) {
      await page.evaluate(() => localStorage.setItem('bayn/metadata', '{"schemaVersion":99}'));
      await page.reload();
      await page.getByText(t('common.errors.newerVersionTitle')).waitFor();
    },
  },
];
