import type { reminders as source } from '../en/reminders';
import type { Translation } from '../Translation';

export const reminders: Translation<typeof source> = {};
