import type { ramadan as source } from '../en/ramadan';
import type { Translation } from '../Translation';

export const ramadan: Translation<typeof source> = {};
