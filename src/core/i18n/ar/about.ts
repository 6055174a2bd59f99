import type { about as source } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof source> = {};
