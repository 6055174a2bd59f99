import type { calendar as source } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof source> = {};
