import type { NoticeItem } from '../../components/Notice';

export function useReminderNotices(): NoticeItem[] {
  return [];
}
