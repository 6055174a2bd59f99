import type { tasbih as source } from '../en/tasbih';
import type { Translation } from '../Translation';

export const tasbih: Translation<typeof source> = {};
