import type { pause as source } from '../en/pause';
import type { Translation } from '../Translation';

export const pause: Translation<typeof source> = {};
