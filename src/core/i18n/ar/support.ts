import type { support as source } from '../en/support';
import type { Translation } from '../Translation';

export const support: Translation<typeof source> = {};
