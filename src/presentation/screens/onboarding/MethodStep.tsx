import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { AsrOptions } from '../settings/AsrSheet';
import { describeMethod, MethodSheet } from '../settings/MethodSheet';
import { TimesPreview } from '../settings/TimesPreview';
import { StepHeader } from './StepHeader';

interface MethodStepProps {
  onBack: () => void;
  onContinue: () => void;
}

export function MethodStep({ onBack, onContinue }: MethodStepProps): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  return (
    <Screen
      header={<StepHeader step={2} title={t('onboarding.method.title')} onBack={onBack} />}
      footer={<Button label={t('common.actions.continue')} onPress={onContinue} />}
    >
      <Text color="textSecondary" className="px-1">
        {t('onboarding.method.message')}
      </Text>
      <Card className="px-2 pb-2">
        <TimesPreview settings={settings} />
      </Card>
      <Section label={t('settings.method.title')}>
        <ListCard>
          <SheetRow
            icon="mosque"
            title={t(`settings.method.names.${settings.method}`)}
            subtitle={describeMethod(t, settings)}
            renderSheet={(onClose) => <MethodSheet onClose={onClose} />}
          />
        </ListCard>
      </Section>
      <Section label={t('settings.asr.title')}>
        <AsrOptions />
      </Section>
    </Screen>
  );
}
