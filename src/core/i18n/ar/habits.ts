import type { habits as source } from '../en/habits';
import type { Translation } from '../Translation';

export const habits: Translation<typeof source> = {};
