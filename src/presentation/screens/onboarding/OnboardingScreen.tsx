import { useState, type ReactElement } from 'react';

import { suggestMethods } from '../../../core/prayer/suggestMethods';
import type { Location } from '../../../core/settings/settingsSchema';
import { setLocation } from '../../../domain/location/setLocation';
import type { PositionFailure } from '../../../domain/services/LocationProvider';
import { completeOnboarding } from '../../../domain/settings/completeOnboarding';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { Screen } from '../../components/Screen';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { LocationPicker } from '../location/LocationPicker';
import { MethodStep } from './MethodStep';
import { RemindersStep } from './RemindersStep';
import { StepHeader } from './StepHeader';
import { WelcomeStep } from './WelcomeStep';

type Step = 'WELCOME' | 'CITY' | 'METHOD' | 'REMINDERS';

export function OnboardingScreen(): ReactElement {
  const { t } = useFormatters();
  const { countryCode } = useSettings();
  const saveLocation = useDomainAction(setLocation);
  const saveSettings = useDomainAction(updateSettings);
  const finishOnboarding = useDomainAction(completeOnboarding);
  const [visitedSteps, setVisitedSteps] = useState<Step[]>(['WELCOME']);
  const [failure, setFailure] = useState<PositionFailure>();

  function openStep(step: Step): void {
    setVisitedSteps((steps) => (steps.includes(step) ? steps : [...steps, step]));
  }

  function goBack(): void {
    setVisitedSteps(visitedSteps.slice(0, -1));
  }

  async function selectLocation(location: Location): Promise<void> {
    if (!(await saveLocation(location))) return;
    // Preselects the new country's usual methods, which the next step shows for confirmation.
    if (location.countryCode !== countryCode)
      await saveSettings(suggestMethods(location.countryCode));
    openStep('METHOD');
  }

  function openCitySearch(positionFailure?: PositionFailure): void {
    setFailure(positionFailure);
    openStep('CITY');
  }

  switch (visitedSteps.at(-1)) {
    case 'CITY':
      return (
        <Screen
          isScrollable={false}
          header={<StepHeader step={1} title={t('onboarding.city.title')} onBack={goBack} />}
        >
          <LocationPicker initialFailure={failure} onSelect={selectLocation} />
        </Screen>
      );
    case 'METHOD':
      return <MethodStep onBack={goBack} onContinue={() => openStep('REMINDERS')} />;
    case 'REMINDERS':
      return <RemindersStep onBack={goBack} onFinish={finishOnboarding} />;
    default:
      return (
        <WelcomeStep
          onLocationFound={selectLocation}
          onChooseCity={openCitySearch}
          onSkip={() => openStep('METHOD')}
          onBackupImported={finishOnboarding}
        />
      );
  }
}
