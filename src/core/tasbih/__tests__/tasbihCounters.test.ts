import { getCurrentStep, getSelectedCounter } from '../tasbihCounters';

test.each([
  [0, 'subhanAllah', 0, 33],
  [32, 'subhanAllah', 32, 33],
  [33, 'alhamdulillah', 0, 33],
  [66, 'allahuAkbar', 0, 34],
  [100, 'allahuAkbar', 34, 34],
  [101, 'allahuAkbar', 35, 34],
])('the after-prayer sequence at %i is %s, %i of %i', (totalCount, phraseId, count, target) => {
  const counter = { ...getSelectedCounter([], 'afterPrayer'), count: totalCount };
  expect(getCurrentStep(counter)).toEqual({ phraseId, count, target });
});

test('selects SubhanAllah with a target of 33 if selectedKey is unknown', () => {
  expect(getSelectedCounter([], 'deleted')).toMatchObject({ key: 'subhanAllah', target: 33 });
});
