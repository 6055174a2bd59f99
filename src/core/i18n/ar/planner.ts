import type { planner as source } from '../en/planner';
import type { Translation } from '../Translation';

export const planner: Translation<typeof source> = {};
