import type { NoticeItem } from '../../components/Notice';

export function useRamadanNotices(): NoticeItem[] {
  return [];
}
