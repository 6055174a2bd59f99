import type { PausePeriod } from '../../../core/pause/pausePeriodSchema';
import type { NoticeItem } from '../../components/Notice';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useResumePause } from './useResumePause';
import { useUnfinishedPause } from './useUnfinishedPause';

function getScope({ pausesReminders, pausesHabits }: PausePeriod): 'both' | 'reminders' | 'habits' {
  if (pausesReminders && pausesHabits) return 'both';
  return pausesReminders ? 'reminders' : 'habits';
}

export function usePauseNotices(): NoticeItem[] {
  const { t, formatDate } = useFormatters();
  const today = useToday();
  const period = useUnfinishedPause();
  const resumePause = useResumePause();
  if (!period || period.startDate > today) return [];

  const scope = getScope(period);
  return [
    {
      id: 'pause',
      icon: 'pause',
      message: period.endDate
        ? t(`pause.noticeThrough.${scope}`, { date: formatDate(period.endDate, 'medium') })
        : t(`pause.notice.${scope}`),
      action: { label: t('pause.resume'), onPress: () => resumePause(period) },
    },
  ];
}
