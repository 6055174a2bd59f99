import { ar } from '../i18n/ar';
import { en } from '../i18n/en';
import { countDaysBetween, SUPPORTED_DATE_RANGE, type IsoDate } from '../time/isoDate';

export type PromptId = keyof typeof en.journal.prompts;

export const PROMPT_IDS = Object.keys(en.journal.prompts) as PromptId[];

/** Returns the prompt that is suggested on `date`. Consecutive days cycle through all prompts. */
export function getDailyPromptId(date: IsoDate): PromptId {
  const dayIndex = Math.abs(countDaysBetween(SUPPORTED_DATE_RANGE.start, date));
  return PROMPT_IDS[dayIndex % PROMPT_IDS.length] as PromptId;
}

/** Returns true if `prompt` is text that the user wrote, in contrast to a bundled prompt. */
export function isCustomPrompt(prompt: string): boolean {
  return (
    prompt.trim() !== '' &&
    [en, ar].every(({ journal }) => !Object.values(journal.prompts).includes(prompt))
  );
}
