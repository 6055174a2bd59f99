import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useStorageNotices } from '../today/useStorageNotices';

/** Keeps dropped records from looking like unmarked days. Other storage issues have a snackbar. */
export function CorruptDataNotice(): ReactElement | null {
  const notice = useStorageNotices().find(({ id }) => id === 'CORRUPT');
  return notice ? <Notice {...notice} /> : null;
}
