import { listDates } from '../../time/isoDate';
import { getDailyPromptId, isCustomPrompt } from '../journalPrompts';

it('suggests 20 different prompts on 20 consecutive days', () => {
  const dates = listDates({ start: '2027-01-01', end: '2027-01-20' });
  expect(new Set(dates.map(getDailyPromptId)).size).toBe(20);
});

it.each([
  ['How is your heart today?', false],
  ['كيف حال قلبك اليوم؟', false],
  ['  ', false],
  ['What did I read?', true],
])('isCustomPrompt(%j) is %s', (prompt, expected) => {
  expect(isCustomPrompt(prompt)).toBe(expected);
});
