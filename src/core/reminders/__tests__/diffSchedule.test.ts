import { ASR_MS, createReminderNotification } from '../../../../test/createReminderNotification';
import { DAY_MS, MINUTE_MS } from '../../time/isoDate';
import { diffSchedule } from '../diffSchedule';

const alarm = createReminderNotification();
const nowMs = ASR_MS - MINUTE_MS;
const NO_CHANGES = { idsToCancel: [], notificationsToCreate: [] };

it('reports no change for an equal schedule', () => {
  expect(diffSchedule({ pending: [alarm], desired: [{ ...alarm }], nowMs })).toEqual(NO_CHANGES);
});

it.each([{ triggerTimestampMs: ASR_MS + 1 }, { body: 'Makkah' }, { hasSound: false }])(
  'replaces a trigger on the change %o',
  (changes) => {
    const desired = [{ ...alarm, ...changes }];
    expect(diffSchedule({ pending: [alarm], desired, nowMs })).toEqual({
      idsToCancel: [],
      notificationsToCreate: desired,
    });
  },
);

it.each([
  ['is no longer desired', nowMs],
  ['is a day overdue', ASR_MS + DAY_MS],
])('cancels a trigger that %s', (_description, currentMs) => {
  expect(diffSchedule({ pending: [alarm], desired: [], nowMs: currentMs }).idsToCancel).toEqual([
    alarm.id,
  ]);
});

it.each(['SNOOZE', 'TEST'] as const)('keeps a pending %s', (origin) => {
  expect(diffSchedule({ pending: [{ ...alarm, origin }], desired: [], nowMs })).toEqual(NO_CHANGES);
});

it('keeps a trigger that is just due', () => {
  expect(diffSchedule({ pending: [alarm], desired: [], nowMs: ASR_MS })).toEqual(NO_CHANGES);
});
