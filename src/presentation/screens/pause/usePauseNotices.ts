import type { NoticeItem } from '../../components/Notice';

export function usePauseNotices(): NoticeItem[] {
  return [];
}
