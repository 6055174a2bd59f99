import { useState, type ReactElement } from 'react';

import { findPausePeriod } from '../../../core/pause/findPausePeriod';
import type { PausePeriod } from '../../../core/pause/pausePeriodSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { pausePeriodCollection } from '../../../data/collections/pause';
import { Notice } from '../../components/Notice';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { PauseSheet } from '../pause/PauseSheet';
import { usePauseNotices } from '../pause/usePauseNotices';

/** On a paused `date`, offers to resume if it is today, and otherwise to edit its pause. */
export function HabitPauseNotice({ date }: { date: IsoDate }): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  const [todayNotice] = usePauseNotices();
  const [editedPeriod, setEditedPeriod] = useState<PausePeriod>();
  const period = findPausePeriod(useRecords(pausePeriodCollection) ?? [], date, 'pausesHabits');
  const otherDayNotice = {
    icon: 'pause',
    message: t('pause.otherDay'),
    action: { label: t('pause.edit'), onPress: () => setEditedPeriod(period) },
  };
  return (
    <>
      {period && <Notice {...(date === today && todayNotice ? todayNotice : otherDayNotice)} />}
      {editedPeriod && (
        <PauseSheet period={editedPeriod} onClose={() => setEditedPeriod(undefined)} />
      )}
    </>
  );
}
