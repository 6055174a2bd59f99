import type { zakat as source } from '../en/zakat';
import type { Translation } from '../Translation';

export const zakat: Translation<typeof source> = {};
