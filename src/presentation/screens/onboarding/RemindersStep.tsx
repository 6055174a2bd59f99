import { useState, type ReactElement } from 'react';

import {
  createUniformPreferences,
  type ReminderMode,
} from '../../../core/reminders/prayerReminderSchema';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import { requestNotificationPermission } from '../../../domain/reminders/requestPrerequisite';
import { updateReminderPreferences } from '../../../domain/reminders/updateReminderSettings';
import { declineReminders } from '../../../domain/settings/declineReminders';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { ModeOptions } from '../reminders/ModeOptions';
import { PlatformNote } from '../reminders/PlatformNote';
import { PrerequisiteList } from '../reminders/PrerequisiteList';
import { SoundPicker } from '../reminders/SoundPicker';
import { usePrerequisites } from '../reminders/usePrerequisites';
import { StepHeader } from './StepHeader';

interface RemindersStepProps {
  onBack: () => void;
  onFinish: () => void;
}

function AdhanSoundStep({ onBack, onFinish }: RemindersStepProps): ReactElement {
  const { t } = useFormatters();
  const { status, missing } = usePrerequisites();
  return (
    <Screen
      header={<StepHeader step={3} title={t('onboarding.reminders.soundTitle')} onBack={onBack} />}
      footer={<Button label={t('common.actions.done')} onPress={onFinish} />}
    >
      <SoundPicker slot="standardRecording" />
      {missing.length > 0 && (
        <Section label={t('reminders.status.permissions')}>
          <PrerequisiteList prerequisites={missing} status={status} />
        </Section>
      )}
    </Screen>
  );
}

export function RemindersStep({ onBack, onFinish }: RemindersStepProps): ReactElement {
  const { t } = useFormatters();
  const savedMode = useDocument(reminderPreferencesDocument).FAJR.mode;
  const savePreferences = useDomainAction(updateReminderPreferences);
  const requestPermission = useDomainAction(requestNotificationPermission);
  const saveRefusal = useDomainAction(declineReminders);
  const [mode, setMode] = useState<ReminderMode>(savedMode === 'OFF' ? 'GENTLE' : savedMode);
  const [isRequesting, setIsRequesting] = useState(false);
  const [isChoosingSound, setIsChoosingSound] = useState(false);

  async function enableReminders(): Promise<void> {
    setIsRequesting(true);
    await savePreferences(createUniformPreferences({ mode, minutesBefore: 0 }));
    await requestPermission();
    setIsRequesting(false);
    if (mode === 'ADHAN') setIsChoosingSound(true);
    else onFinish();
  }

  async function skipReminders(): Promise<void> {
    await saveRefusal();
    onFinish();
  }

  if (isChoosingSound) {
    return <AdhanSoundStep onBack={() => setIsChoosingSound(false)} onFinish={onFinish} />;
  }
  return (
    <Screen
      header={<StepHeader step={3} title={t('onboarding.reminders.title')} onBack={onBack} />}
      footer={
        <>
          <Button
            label={t('onboarding.reminders.allow')}
            isBusy={isRequesting}
            onPress={enableReminders}
          />
          <Button variant="text" label={t('onboarding.reminders.skip')} onPress={skipReminders} />
        </>
      }
    >
      <Text color="textSecondary" className="px-1">
        {t('onboarding.reminders.message')}
      </Text>
      <ModeOptions modes={['GENTLE', 'ADHAN']} value={mode} onChange={setMode} />
      {mode === 'ADHAN' && <PlatformNote />}
    </Screen>
  );
}
