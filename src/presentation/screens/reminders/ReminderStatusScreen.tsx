import type { ReactElement } from 'react';

import { PREREQUISITES } from '../../../core/reminders/prerequisites';
import { sendTestReminder, TEST_DELAY_SECONDS } from '../../../domain/reminders/sendTestReminder';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { PrerequisiteList } from './PrerequisiteList';
import { ReminderPauseNotice } from './ReminderPauseNotice';
import { UpcomingReminders } from './UpcomingReminders';
import { usePrerequisites } from './usePrerequisites';

export function ReminderStatusScreen(): ReactElement {
  const { t } = useFormatters();
  const { status, missing } = usePrerequisites();
  const showSnackbar = useShowSnackbar();
  const scheduleTest = useDomainAction(sendTestReminder);
  const prerequisites = PREREQUISITES.filter((name) => name in status);

  async function sendTest(reminderType: 'GENTLE' | 'ADHAN'): Promise<void> {
    if (await scheduleTest(reminderType)) {
      showSnackbar({ message: t('reminders.status.testSent', { seconds: TEST_DELAY_SECONDS }) });
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('reminders.status.title')} />}>
      <ReminderPauseNotice />
      {status.NOTIFICATIONS && missing.length === 0 && (
        <Notice icon="circle-check" tone="primary" message={t('reminders.status.ready')} />
      )}
      {prerequisites.length > 0 && (
        <Section label={t('reminders.status.permissions')}>
          <PrerequisiteList prerequisites={prerequisites} status={status} />
        </Section>
      )}
      <Section label={t('reminders.status.test')}>
        <Button
          variant="tonal"
          icon="bell"
          label={t('reminders.status.testGentle')}
          isDisabled={status.NOTIFICATIONS === false}
          onPress={() => sendTest('GENTLE')}
        />
        <Button
          variant="tonal"
          icon="mosque"
          label={t('reminders.status.testAlarm')}
          isDisabled={status.NOTIFICATIONS === false}
          onPress={() => sendTest('ADHAN')}
        />
      </Section>
      <Section label={t('reminders.status.upcoming')}>
        <UpcomingReminders />
      </Section>
    </Screen>
  );
}
