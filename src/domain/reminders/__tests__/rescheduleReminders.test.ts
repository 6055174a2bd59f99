import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { SAMPLE_LOCATIONS } from '../../../../dev/samples/sampleLocations';
import { createTestServices } from '../../../../test/createTestServices';
import { PRAYERS } from '../../../core/prayer/prayerNames';
import { createUniformPreferences } from '../../../core/reminders/prayerReminderSchema';
import { listDates } from '../../../core/time/isoDate';
import { pausePeriodCollection } from '../../../data/collections/pause';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import { saveRecord } from '../../../data/storage/records';
import { setPrayerMarked } from '../../prayer/setPrayerMarked';
import { updateSettings } from '../../settings/updateSettings';
import { subscribeToInputs } from '../../subscribeToInputs';
import { enqueueSchedulerTask } from '../enqueueSchedulerTask';
import { rescheduleReminders } from '../rescheduleReminders';
import { SCHEDULE_INPUT_COLLECTIONS } from '../scheduleInputs';

const PAUSE = {
  id: crypto.randomUUID(),
  startDate: '2027-01-11',
  endDate: '2027-02-19',
  pausesReminders: true,
  pausesHabits: false,
};

function listPending({ scheduler }: FakeServices) {
  return [...scheduler.pending.values()].sort(
    (first, second) => first.triggerTimestampMs - second.triggerTimestampMs,
  );
}

/** Moves the clock from trigger to trigger. Only the deliveries reschedule. */
async function deliverUntil(services: FakeServices, endTime: string) {
  for (
    let [next] = listPending(services);
    next && next.triggerTimestampMs < Date.parse(endTime);
    [next] = listPending(services)
  ) {
    services.clock.setNow(new Date(next.triggerTimestampMs).toISOString());
    await enqueueSchedulerTask(services, async () => undefined);
  }
  return services.scheduler.delivered.map(({ id }) => id);
}

function listExpectedIds(start: string, end: string) {
  return listDates({ start, end }).flatMap((date) =>
    PRAYERS.map((prayer) => `${date}/${prayer}/GENTLE`),
  );
}

it('delivers every reminder exactly once over 60 days, across a clock change', async () => {
  const services = createTestServices({ now: '2027-03-01T00:00:00Z' });
  await rescheduleReminders(services);
  expect(await deliverUntil(services, '2027-04-30T00:00:00+01:00')).toEqual(
    listExpectedIds('2027-03-01', '2027-04-29'),
  );
});

it('resumes after a 40-day pause while the app stays closed', async () => {
  const services = createTestServices();
  await saveRecord(services.repository, pausePeriodCollection, PAUSE);
  await rescheduleReminders(services);
  expect(await deliverUntil(services, '2027-03-11T00:00:00Z')).toEqual(
    listExpectedIds('2027-02-20', '2027-03-10'),
  );
});

it('fires Dhuhr in Makkah on 2027-02-15 at 09:35 UTC on a device in London', async () => {
  const services = createTestServices({
    now: '2027-02-15T00:00:00Z',
    settings: SAMPLE_LOCATIONS.makkah,
  });
  await rescheduleReminders(services);
  expect(services.scheduler.pending.get('2027-02-15/DHUHR/GENTLE')).toMatchObject({
    triggerTimestampMs: Date.parse('2027-02-15T09:35:00Z'),
    title: 'Time for Dhuhr',
    body: '12:35 · Makkah',
  });
});

it('leaves no reminder of the previous city after overlapping calls', async () => {
  const services = createTestServices();
  const firstCall = rescheduleReminders(services);
  await updateSettings(services, SAMPLE_LOCATIONS.makkah);
  await Promise.all([firstCall, rescheduleReminders(services)]);
  expect(new Set(listPending(services).map(({ body }) => body.split(' · ')[1]))).toEqual(
    new Set(['Makkah']),
  );
});

it('runs the next call after the scheduler rejects', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.scheduler, 'scheduleAll')
    .mockRejectedValueOnce(new Error('simulated failure'));
  const results = await Promise.allSettled([
    rescheduleReminders(services),
    rescheduleReminders(services),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it.each(['settings', 'prayerReminders', 'pausePeriods'])(
  'keeps the schedule when %s cannot be read',
  async (name) => {
    const services = createTestServices();
    const scheduleAll = jest.spyOn(services.scheduler, 'scheduleAll');
    services.storage.failingReadKey = name;
    await rescheduleReminders(services);
    expect(scheduleAll).not.toHaveBeenCalled();
  },
);

it('keeps the schedule when the settings are corrupt', async () => {
  const services = createTestServices();
  const scheduleAll = jest.spyOn(services.scheduler, 'scheduleAll');
  services.storage.entries.set('bayn/a/settings/all', '{"latitude":');
  await rescheduleReminders(services);
  expect(scheduleAll).not.toHaveBeenCalled();
});

it('ends the iOS schedule with a notice, and leaves room for a snooze', async () => {
  const services = createTestServices({
    parameters: { platform: 'ios' },
    seed: (writer) =>
      writer.setDocument(
        reminderPreferencesDocument,
        createUniformPreferences({ mode: 'ADHAN', minutesBefore: 10 }),
      ),
  });
  await rescheduleReminders(services);
  expect(listPending(services)).toHaveLength(61);
  expect(listPending(services).at(-1)?.title).toBe('Open Bayn to keep your reminders');
});

it('schedules suhoor on the fasting days', async () => {
  const services = createTestServices({
    now: '2027-02-02T12:00:00Z',
    settings: { ramadanMode: true, suhoorAlarmMinutes: 30 },
  });
  await rescheduleReminders(services);
  const alarms = listPending(services).filter(({ reminderType }) => reminderType === 'SUHOOR');
  expect(alarms.map(({ date }) => date)).toEqual(['2027-02-08', '2027-02-09']);
});

it.each<[string, boolean, (services: FakeServices) => unknown]>([
  ['a setting', true, (services) => updateSettings(services, { asr: 'HANAFI' })],
  ['a pause', true, ({ repository }) => saveRecord(repository, pausePeriodCollection, PAUSE)],
  [
    'the time zone',
    true,
    ({ deviceLocale }) => deviceLocale.setPreferences({ timezone: 'Asia/Riyadh' }),
  ],
  [
    'a prayer log',
    false,
    (services) => setPrayerMarked(services, { date: '2027-01-11', prayer: 'FAJR', prayed: true }),
  ],
])('reports a change of %s as a schedule input: %s', async (_name, expected, applyChange) => {
  const services = createTestServices();
  await rescheduleReminders(services);
  const listener = jest.fn();
  subscribeToInputs(services, SCHEDULE_INPUT_COLLECTIONS, listener);
  await applyChange(services);
  expect(listener.mock.calls.length > 0).toBe(expected);
});
