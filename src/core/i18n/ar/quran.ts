import type { quran as source } from '../en/quran';
import type { Translation } from '../Translation';

export const quran: Translation<typeof source> = {};
