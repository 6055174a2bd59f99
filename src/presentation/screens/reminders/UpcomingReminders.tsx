import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { TIME_NAME_BY_PRAYER } from '../../../core/prayer/prayerNames';
import { getMinutesBefore, isAlarm } from '../../../core/reminders/alarmRules';
import type { ReminderType } from '../../../core/reminders/buildReminderSchedule';
import type { ReminderNotification } from '../../../core/reminders/reminderNotificationSchema';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { getZonedDate } from '../../../core/time/zonedTime';
import { rescheduleReminders } from '../../../domain/reminders/rescheduleReminders';
import type { Scheduler } from '../../../domain/services/Scheduler';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { NoLocationState } from '../../components/NoLocationState';
import { Footnote } from '../../components/Section';
import { Text } from '../../components/Text';
import { TIME_ICONS } from '../../components/timeIcons';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useSchedulerQuery } from './useSchedulerQuery';

const VISIBLE_REMINDER_COUNT = 6;

type UpcomingReminder = ReminderNotification & { reminderType: ReminderType };

function isPrayerReminder(notification: ReminderNotification): notification is UpcomingReminder {
  const { origin, reminderType } = notification;
  return origin !== 'TEST' && reminderType !== 'REFRESH' && reminderType !== 'NOTICE';
}

async function readUpcomingReminders(scheduler: Scheduler): Promise<UpcomingReminder[]> {
  return (await scheduler.listPending())
    .filter(isPrayerReminder)
    .sort((first, second) => first.triggerTimestampMs - second.triggerTimestampMs);
}

/** Names an early reminder's offset, so that its time is not taken for the prayer's. */
function describeReminder(t: TFunction, reminder: UpcomingReminder): string {
  if (reminder.origin === 'SNOOZE') return t('reminders.status.types.SNOOZE');
  const minutes = getMinutesBefore(reminder);
  const { reminderType } = reminder;
  return reminderType === 'ADVANCE' || (reminderType === 'GENTLE' && minutes > 0)
    ? t('reminders.status.minutesBefore', { minutes })
    : t(`reminders.status.types.${reminderType}`);
}

function ReminderRow({ reminder }: { reminder: UpcomingReminder }): ReactElement {
  const { t, formatTime, formatDate, formatTimeName } = useFormatters();
  const { prayer, date, reminderType, triggerTimestampMs } = reminder;
  const timeName = TIME_NAME_BY_PRAYER[prayer];
  const triggerDate = getZonedDate(triggerTimestampMs, useSettings().timezone);
  const dateText =
    triggerDate === useToday() ? t('common.today') : formatDate(triggerDate, 'medium');
  const typeText = describeReminder(t, reminder);
  const timeText = formatTime(triggerTimestampMs);
  const isCompact = useIsCompactLayout();
  return (
    <ListRow
      icon={TIME_ICONS[timeName]}
      tone={isAlarm(reminder) ? 'accent' : 'primary'}
      title={reminderType === 'SUHOOR' ? t('reminders.suhoor') : formatTimeName(timeName, date)}
      subtitle={[dateText, ...(isCompact ? [timeText] : []), typeText].join(' · ')}
      trailing={
        !isCompact && (
          <Text variant="rowTitle" weight="bold" isTabular>
            {timeText}
          </Text>
        )
      }
    />
  );
}

/** The next reminders as the scheduler reports them, not as the app would calculate them. */
export function UpcomingReminders(): ReactElement {
  const { t, formatDate } = useFormatters();
  const { canRunInBackground } = useServices().scheduler;
  const isLocated = hasLocation(useSettings());
  const reminders = useSchedulerQuery(readUpcomingReminders);
  const reschedule = useDomainAction(rescheduleReminders);
  if (reminders === undefined) return <LoadingState />;

  const lastReminder = reminders?.at(-1);
  if (!reminders || !lastReminder) {
    const retryAction = { label: t('common.actions.retry'), onPress: reschedule };
    return (
      <Card>
        {isLocated ? (
          <EmptyState
            icon="bell-slash"
            tone="neutral"
            message={t(`reminders.status.${reminders ? 'empty' : 'unavailable'}`)}
            action={reminders ? undefined : retryAction}
          />
        ) : (
          <NoLocationState message={t('reminders.status.noLocation')} />
        )}
      </Card>
    );
  }
  const date = formatDate(lastReminder.date, 'long');
  const renewalText = t(`reminders.status.renewal.${canRunInBackground ? 'android' : 'ios'}`);
  return (
    <>
      <ListCard>
        {reminders.slice(0, VISIBLE_REMINDER_COUNT).map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
      <Footnote>{`${t('reminders.status.scheduledThrough', { date })} ${renewalText}`}</Footnote>
    </>
  );
}
