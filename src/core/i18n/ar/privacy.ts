import type { privacy as source } from '../en/privacy';
import type { Translation } from '../Translation';

export const privacy: Translation<typeof source> = {};
