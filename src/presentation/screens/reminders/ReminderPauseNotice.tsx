import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { usePauseNotices } from '../pause/usePauseNotices';
import { useUnfinishedPause } from '../pause/useUnfinishedPause';

/** Explains why no reminder arrives although the prayers have one. */
export function ReminderPauseNotice(): ReactElement | null {
  const period = useUnfinishedPause();
  const [notice] = usePauseNotices();
  return notice && period?.pausesReminders ? <Notice {...notice} /> : null;
}
