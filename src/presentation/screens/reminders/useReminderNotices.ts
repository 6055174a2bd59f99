import { requestPrerequisite } from '../../../domain/reminders/requestPrerequisite';
import type { NoticeItem } from '../../components/Notice';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrerequisites } from './usePrerequisites';

/** Names each missing permission that the chosen modes need. */
export function useReminderNotices(): NoticeItem[] {
  const { t } = useFormatters();
  const { missing } = usePrerequisites();
  const openSetting = useDomainAction(requestPrerequisite);
  // Without notifications, the other permissions make no difference.
  const relevant = missing.includes('NOTIFICATIONS') ? missing.slice(0, 1) : missing;
  return relevant
    .filter((prerequisite) => prerequisite !== 'BATTERY')
    .map((prerequisite) => ({
      id: prerequisite,
      icon: prerequisite === 'NOTIFICATIONS' ? 'bell-slash' : 'bell',
      tone: 'accent',
      message: t(`reminders.notices.${prerequisite}`),
      action: { label: t('reminders.status.allow'), onPress: () => openSetting(prerequisite) },
    }));
}
