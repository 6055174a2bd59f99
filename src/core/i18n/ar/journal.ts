import type { journal as source } from '../en/journal';
import type { Translation } from '../Translation';

export const journal: Translation<typeof source> = {};
