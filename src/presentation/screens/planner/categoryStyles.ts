import type { TaskCategory } from '../../../core/planner/taskSchema';
import type { IconSource } from '../../components/Icon';
import type { ColorToken } from '../../theme/colors';

export const CATEGORY_STYLES: Record<TaskCategory, { icon: IconSource; color: ColorToken }> = {
  WORK: { icon: 'briefcase', color: 'categoryWork' },
  REST: { icon: 'mug-hot', color: 'categoryRest' },
  FAMILY: { icon: 'house', color: 'categoryFamily' },
  WORSHIP: { icon: 'book-quran', color: 'primary' },
  OTHER: { icon: 'tag', color: 'textSecondary' },
};
