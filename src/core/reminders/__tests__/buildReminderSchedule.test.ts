import { SAMPLE_LOCATIONS } from '../../../../dev/samples/sampleLocations';
import type { PausePeriod } from '../../pause/pausePeriodSchema';
import { calculatePrayerTimes } from '../../prayer/calculatePrayerTimes';
import { createDefaultSettings } from '../../settings/createDefaultSettings';
import { DAY_MS, listDates, MINUTE_MS } from '../../time/isoDate';
import { buildReminderSchedule, type ScheduleOptions } from '../buildReminderSchedule';
import {
  createUniformPreferences,
  listPrayerReminders,
  type ReminderMode,
} from '../prayerReminderSchema';

const NOW_MS = Date.parse('2027-01-11T13:13:00Z');
const LONDON = { ...createDefaultSettings(), ...SAMPLE_LOCATIONS.london };
const ASR_MS = calculatePrayerTimes('2027-01-11', LONDON).asr;

function createReminders(mode: ReminderMode, minutesBefore = 0) {
  return listPrayerReminders(createUniformPreferences({ mode, minutesBefore }));
}

function createPause(startDate: string, endDate: string | null): PausePeriod {
  return { id: 'pause', startDate, endDate, pausesReminders: true, pausesHabits: false };
}

function buildSchedule(options: Partial<ScheduleOptions> = {}) {
  return buildReminderSchedule({
    nowMs: NOW_MS,
    settings: LONDON,
    reminders: createReminders('GENTLE'),
    pausePeriods: [],
    maxReminderCount: 500,
    ...options,
  });
}

function listScheduleDates(schedule: { date: string }[]) {
  return [...new Set(schedule.map(({ date }) => date))];
}

it('covers the five prayers of the next seven days', () => {
  const schedule = buildSchedule();
  expect(schedule).toHaveLength(35);
  expect([schedule[0]?.id, schedule.at(-1)?.id]).toEqual([
    '2027-01-11/ASR/GENTLE',
    '2027-01-18/DHUHR/GENTLE',
  ]);
});

it('keeps the ids when the times change', () => {
  const hanafiSchedule = buildSchedule({ settings: { ...LONDON, asr: 'HANAFI' } });
  expect(hanafiSchedule.map(({ id }) => id)).toEqual(buildSchedule().map(({ id }) => id));
});

it('is empty without a location', () => {
  expect(buildSchedule({ settings: createDefaultSettings() })).toEqual([]);
});

it('is empty when every mode is OFF', () => {
  expect(buildSchedule({ reminders: createReminders('OFF', 10) })).toEqual([]);
});

it('fires GENTLE minutesBefore ahead of the prayer', () => {
  const [first] = buildSchedule({ reminders: createReminders('GENTLE', 10) });
  expect(first?.triggerTimestampMs).toBe(ASR_MS - 10 * MINUTE_MS);
});

it('fires ADHAN at the prayer time and adds ADVANCE for minutesBefore', () => {
  expect(buildSchedule({ reminders: createReminders('ADHAN', 10) }).slice(0, 2)).toMatchObject([
    { reminderType: 'ADVANCE', triggerTimestampMs: ASR_MS - 10 * MINUTE_MS },
    { reminderType: 'ADHAN', triggerTimestampMs: ASR_MS },
  ]);
});

it('excludes a reminder whose trigger equals nowMs', () => {
  expect(buildSchedule({ nowMs: ASR_MS })[0]?.prayer).toBe('MAGHRIB');
});

it("includes the previous date's Isha after midnight", () => {
  const paris = { latitude: 48.8566, longitude: 2.3522, timezone: 'Europe/Paris' };
  const [first] = buildSchedule({
    nowMs: Date.parse('2027-06-22T00:05:00+02:00'),
    settings: { ...LONDON, ...paris },
  });
  expect(first).toMatchObject({ date: '2027-06-21', prayer: 'ISHA' });
});

describe('maxReminderCount', () => {
  const reminders = createReminders('ADHAN', 10);

  it('drops the furthest ADVANCE notices first', () => {
    const schedule = buildSchedule({ reminders, maxReminderCount: 38 });
    const notices = schedule.filter(({ reminderType }) => reminderType === 'ADVANCE');
    expect(schedule).toHaveLength(38);
    expect(notices.map(({ id }) => id)).toEqual([
      '2027-01-11/ASR/ADVANCE',
      '2027-01-11/MAGHRIB/ADVANCE',
      '2027-01-11/ISHA/ADVANCE',
    ]);
  });

  it('then drops the furthest alarms', () => {
    expect(buildSchedule({ reminders, maxReminderCount: 2 }).map(({ id }) => id)).toEqual([
      '2027-01-11/ASR/ADHAN',
      '2027-01-11/MAGHRIB/ADHAN',
    ]);
  });
});

describe('pause', () => {
  it('schedules the seven days after a 40-day pause', () => {
    const schedule = buildSchedule({ pausePeriods: [createPause('2027-01-11', '2027-02-19')] });
    expect(listScheduleDates(schedule)).toEqual(
      listDates({ start: '2027-02-20', end: '2027-02-26' }),
    );
    expect(schedule).toHaveLength(35);
  });

  it('continues after a pause that starts within the week', () => {
    const schedule = buildSchedule({ pausePeriods: [createPause('2027-01-13', '2027-01-20')] });
    expect(listScheduleDates(schedule)).toEqual([
      '2027-01-11',
      '2027-01-12',
      ...listDates({ start: '2027-01-21', end: '2027-01-26' }),
    ]);
  });

  it('ends at an open-ended pause', () => {
    const schedule = buildSchedule({ pausePeriods: [createPause('2027-01-13', null)] });
    expect(schedule.at(-1)?.id).toBe('2027-01-12/ISHA/GENTLE');
  });

  it('ignores a pause of habits only', () => {
    const pause = { ...createPause('2027-01-11', null), pausesReminders: false };
    expect(buildSchedule({ pausePeriods: [pause] })).toHaveLength(35);
  });
});

describe('suhoor', () => {
  // 1 Ramadan 1448 is 2027-02-08.
  const options = {
    nowMs: Date.parse('2027-02-08T12:00:00Z') - 5 * DAY_MS,
    settings: { ...LONDON, ramadanMode: true, suhoorAlarmMinutes: 45 },
    reminders: [],
  };

  it('fires on the days of Hijri month 9', () => {
    expect(listScheduleDates(buildSchedule(options))).toEqual([
      '2027-02-08',
      '2027-02-09',
      '2027-02-10',
    ]);
  });

  it('fires suhoorAlarmMinutes before Fajr', () => {
    const fajr = buildSchedule({ nowMs: options.nowMs }).find(
      ({ id }) => id === '2027-02-08/FAJR/GENTLE',
    );
    expect(buildSchedule(options)[0]).toMatchObject({
      reminderType: 'SUHOOR',
      triggerTimestampMs: fajr!.triggerTimestampMs - 45 * MINUTE_MS,
    });
  });

  it.each([{ ramadanMode: false }, { suhoorAlarmMinutes: null }])(
    'is absent with %o',
    (changes) => {
      expect(buildSchedule({ ...options, settings: { ...options.settings, ...changes } })).toEqual(
        [],
      );
    },
  );

  it('follows suhoorDates instead of the calendar', () => {
    const schedule = buildSchedule({ ...options, suhoorDates: ['2027-02-07'] });
    expect(listScheduleDates(schedule)).toEqual(['2027-02-07']);
  });
});
