import { ASR_MS, createReminderNotification } from '../../../../test/createReminderNotification';
import { createDefaultSettings } from '../../settings/createDefaultSettings';
import { MINUTE_MS } from '../../time/isoDate';
import { isAlarmLate, listReminderActions, selectAlarmSound } from '../alarmRules';

const standardRecording = { path: 'recordings/a.mp3', name: 'Standard.mp3' };
const fajrRecording = { path: 'recordings/b.mp3', name: 'Fajr.mp3' };
const audio = { standardRecording, fajrRecording, mutedThroughDate: null };
const settings = createDefaultSettings();

it.each([
  [10 * MINUTE_MS, false],
  [10 * MINUTE_MS + 1, true],
])('isAlarmLate after %i ms is %s', (delayMs, expected) => {
  expect(isAlarmLate(createReminderNotification(), ASR_MS + delayMs)).toBe(expected);
});

it.each([
  ['ADHAN', 0, ['STOP', 'SNOOZE', 'PRAYED']],
  ['GENTLE', 0, ['PRAYED']],
  ['NOTICE', 0, ['PRAYED']],
  ['GENTLE', 5, []],
  ['ADVANCE', 5, []],
  ['REFRESH', -30, []],
  ['SUHOOR', 10, ['STOP', 'SNOOZE']],
  ['SUHOOR', 5, ['STOP']],
] as const)(
  'gives %s, %i minutes before the prayer, the actions %j',
  (reminderType, minutesBefore, expected) => {
    const triggerTimestampMs = ASR_MS - minutesBefore * MINUTE_MS;
    expect(
      listReminderActions(createReminderNotification({ reminderType, triggerTimestampMs })),
    ).toEqual(expected);
  },
);

describe('selectAlarmSound', () => {
  const fajr = createReminderNotification({ prayer: 'FAJR' });

  it.each([
    ['FAJR', fajrRecording],
    ['ASR', standardRecording],
  ] as const)('selects the recording of %s', (prayer, recording) => {
    expect(selectAlarmSound({ ...fajr, prayer }, settings, audio)).toEqual({
      kind: 'RECORDING',
      recording,
    });
  });

  it('uses the standard recording for Fajr if it has none', () => {
    expect(selectAlarmSound(fajr, settings, { ...audio, fajrRecording: null })).toMatchObject({
      recording: standardRecording,
    });
  });

  it('uses the chime for suhoor, with recordings and adhanSilent', () => {
    const suhoor = { ...fajr, reminderType: 'SUHOOR' } as const;
    expect(selectAlarmSound(suhoor, { ...settings, adhanSilent: true }, audio)).toEqual({
      kind: 'CHIME',
    });
  });

  it.each([
    ['2027-01-11', 'SILENT'],
    ['2027-01-10', 'RECORDING'],
  ])('with mutedThroughDate %s is %s on 2027-01-11', (mutedThroughDate, expected) => {
    expect(selectAlarmSound(fajr, settings, { ...audio, mutedThroughDate }).kind).toBe(expected);
  });
});
