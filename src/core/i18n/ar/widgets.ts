import type { widgets as source } from '../en/widgets';
import type { Translation } from '../Translation';

export const widgets: Translation<typeof source> = {};
