import type { adhkar as source } from '../en/adhkar';
import type { Translation } from '../Translation';

export const adhkar: Translation<typeof source> = {};
