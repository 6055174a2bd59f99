import { SAMPLE_LOCATIONS } from '../../../../dev/samples/sampleLocations';
import { createTestServices, DEFAULT_NOW } from '../../../../test/createTestServices';
import { loadWidgetTimeline, type WidgetTestOptions } from '../../../../test/loadWidgetTimeline';
import { createTestSeries, createTestTask, TUESDAY } from '../../../../test/plannerFixtures';
import { WIDGET_PALETTES } from '../../../core/widgets/widgetThemes';
import type { WidgetTimeline } from '../../../core/widgets/WidgetViewModel';
import { recurringTaskCollection } from '../../../data/collections/planner';
import { updateWidgets } from '../updateWidgets';

async function loadViewModels(options?: WidgetTestOptions) {
  return (await loadWidgetTimeline(options))[0].viewModels;
}

function findViewModels(timeline: WidgetTimeline, dateTime: string) {
  return timeline.findLast(({ startMs }) => startMs <= Date.parse(dateTime))!.viewModels;
}

function createFailingServices(keyPart: string) {
  const services = createTestServices();
  const { getItem } = services.storage;
  jest
    .spyOn(services.storage, 'getItem')
    .mockImplementation((key) =>
      key.includes(keyPart) ? Promise.reject(new Error('read failed')) : getItem(key),
    );
  return services;
}

describe('prayer widgets', () => {
  it('shows the next prayer and the one after it, and opens Today', async () => {
    expect((await loadViewModels()).NextPrayer).toMatchObject({
      heading: 'Asr',
      headline: '13:57',
      message: 'Then Maghrib 16:14',
      url: 'bayn://',
    });
  });

  it('shows the six times with the Hijri date, and marks the next prayer', async () => {
    const { caption, times } = (await loadViewModels()).PrayerTimes;
    expect(caption).toBe('3 Sha’ban 1448');
    expect(times.map(({ digits }) => digits)).toEqual([
      '06:01',
      '08:03',
      '12:08',
      '13:57',
      '16:14',
      '18:09',
    ]);
    expect(times.filter(({ isNext }) => isNext)).toMatchObject([{ name: 'Asr' }]);
  });

  it('skips sunrise, and names Friday’s Dhuhr Jumu’ah', async () => {
    expect((await loadViewModels({ now: '2027-01-15T07:00:00Z' })).NextPrayer.heading).toBe(
      'Jumu’ah',
    );
  });

  it('marks none of today’s times after Isha', async () => {
    const { heading, times } = (await loadViewModels({ now: '2027-01-11T22:00:00Z' })).PrayerTimes;
    expect([heading, times.some(({ isNext }) => isNext)]).toEqual(['Fajr', false]);
  });

  it('follows the 12-hour clock', async () => {
    const { NextPrayer } = await loadViewModels({ parameters: { clock: '12' } });
    expect(NextPrayer).toMatchObject({ headline: '1:57', headlinePeriod: 'PM' });
  });

  it('is right to left in Arabic', async () => {
    const { NextPrayer } = await loadViewModels({ settings: { language: 'ar' } });
    expect(NextPrayer).toMatchObject({ heading: 'العصر', isRtl: true });
  });

  it('falls back from a supporter theme without supporter', async () => {
    const { NextPrayer } = await loadViewModels({ settings: { widgetTheme: 'ocean' } });
    expect(NextPrayer.palette).toEqual(WIDGET_PALETTES.garden);
  });
});

describe('task widget', () => {
  it('lists only the current interval, with finished tasks last, and opens the planner', async () => {
    const tasks = [
      createTestTask('Lunch', { startTime: '12:30', done: true }),
      createTestTask('Call', { startTime: '13:30' }),
      createTestTask('Walk', { interval: 'ASR_MAGHRIB' }),
    ];
    expect((await loadViewModels({ tasks })).IntervalTasks).toMatchObject({
      heading: 'Dhuhr – Asr',
      caption: 'Until 13:57',
      url: 'bayn://planner',
      tasks: [
        { title: 'Call', startTime: '13:30', isDone: false },
        { title: 'Lunch', startTime: '12:30', isDone: true },
      ],
    });
  });

  it('keeps the night’s tasks after midnight', async () => {
    const tasks = [createTestTask('Read', { interval: 'ISHA_FAJR' })];
    const { IntervalTasks } = await loadViewModels({ tasks, now: '2027-01-12T01:00:00Z' });
    expect(IntervalTasks.tasks).toMatchObject([{ title: 'Read' }]);
  });

  it('says when nothing is planned', async () => {
    expect((await loadViewModels()).IntervalTasks.message).toBe('Nothing planned for now.');
  });

  it('asks to open the app if tasks cannot be read, and still shows the times', async () => {
    const services = createFailingServices('/tasks/');
    await updateWidgets(services);
    expect(services.widgetUpdater.timeline?.[0].viewModels).toMatchObject({
      NextPrayer: { heading: 'Asr' },
      IntervalTasks: { heading: 'Open Bayn' },
    });
  });
});

describe('timeline', () => {
  it('has an entry at each of the six times and each midnight for 7 days', async () => {
    expect(await loadWidgetTimeline()).toHaveLength(1 + 7 * 7 + 1);
  });

  it('ends after 7 days with Open Bayn', async () => {
    const { startMs, viewModels } = (await loadWidgetTimeline()).at(-1)!;
    expect(startMs).toBe(Date.parse('2027-01-18T13:13:00Z'));
    expect(Object.values(viewModels)).toMatchObject(
      Array(3).fill({ heading: 'Open Bayn', headline: '', times: [] }),
    );
  });

  it('changes the Hijri date at midnight', async () => {
    const timeline = await loadWidgetTimeline();
    expect(findViewModels(timeline, '2027-01-11T23:59:00Z').PrayerTimes.caption).toBe(
      '3 Sha’ban 1448',
    );
    expect(findViewModels(timeline, '2027-01-12T00:00:00Z').PrayerTimes.caption).toBe(
      '4 Sha’ban 1448',
    );
  });

  it('shows a later day’s task on that day', async () => {
    const timeline = await loadWidgetTimeline({
      tasks: [createTestTask('Dentist', { date: TUESDAY })],
    });
    expect(findViewModels(timeline, '2027-01-12T13:00:00Z').IntervalTasks.tasks).toMatchObject([
      { title: 'Dentist' },
    ]);
  });

  it('shows a recurring task in the next month', async () => {
    const timeline = await loadWidgetTimeline({
      now: '2027-01-29T13:00:00Z',
      seed: (writer) => writer.addRecords(recurringTaskCollection, [createTestSeries('Walk')]),
    });
    expect(findViewModels(timeline, '2027-02-03T13:00:00Z').IntervalTasks.tasks).toMatchObject([
      { title: 'Walk' },
    ]);
  });

  it.each([
    ['a clock change', '2027-03-25T12:00:00Z', SAMPLE_LOCATIONS.london],
    ['an Isha after midnight', '2027-06-18T12:00:00Z', SAMPLE_LOCATIONS.reykjavik],
  ])('equals a fresh update at every hour across %s', async (_title, now, settings) => {
    const timeline = await loadWidgetTimeline({ now, settings });
    for (let hourIndex = 0; hourIndex < 7 * 24; hourIndex += 1) {
      const dateTime = new Date(Date.parse(now) + hourIndex * 3_600_000).toISOString();
      const services = createTestServices({ now: dateTime, settings });
      services.widgetUpdater.supportsTimeline = false;
      await updateWidgets(services);
      expect(findViewModels(timeline, dateTime)).toEqual(
        services.widgetUpdater.timeline?.[0].viewModels,
      );
    }
  });

  it('has only the current entry on a platform without timelines', async () => {
    const services = createTestServices();
    services.widgetUpdater.supportsTimeline = false;
    await updateWidgets(services);
    expect(services.widgetUpdater.timeline).toMatchObject([{ startMs: Date.parse(DEFAULT_NOW) }]);
  });

  it('says Set location, without expiry, if there is no location', async () => {
    const timeline = await loadWidgetTimeline({ settings: { latitude: null, longitude: null } });
    const headings = timeline.flatMap(({ viewModels }) =>
      Object.values(viewModels).map(({ heading }) => heading),
    );
    expect(headings).toEqual(Array(3).fill('Set location'));
  });

  it('changes no widget if the settings cannot be read', async () => {
    const services = createFailingServices('/settings/');
    await updateWidgets(services);
    expect(services.widgetUpdater.updateCount).toBe(0);
  });
});
