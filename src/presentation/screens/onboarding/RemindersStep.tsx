import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { StepHeader } from './StepHeader';

interface RemindersStepProps {
  onBack: () => void;
  onFinish: () => void;
}

export function RemindersStep({ onBack, onFinish }: RemindersStepProps): ReactElement {
  const { t } = useFormatters();
  const { scheduler } = useServices();

  async function requestPermission(): Promise<void> {
    await scheduler.requestPermission();
    onFinish();
  }

  return (
    <Screen
      header={<StepHeader step={3} title={t('onboarding.reminders.title')} onBack={onBack} />}
      footer={
        <>
          <Button label={t('onboarding.reminders.allow')} onPress={requestPermission} />
          <Button variant="text" label={t('onboarding.reminders.skip')} onPress={onFinish} />
        </>
      }
    >
      <EmptyState icon="bell" message={t('onboarding.reminders.message')} />
    </Screen>
  );
}
