import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useStorageNotices } from '../today/useStorageNotices';

/** Keeps a failed read from looking like a week without check-ins. */
export function StorageNotices(): ReactElement[] {
  return useStorageNotices().map(({ id, ...notice }) => <Notice key={id} {...notice} />);
}
