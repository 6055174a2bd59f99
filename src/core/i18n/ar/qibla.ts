import type { qibla as source } from '../en/qibla';
import type { Translation } from '../Translation';

export const qibla: Translation<typeof source> = {};
