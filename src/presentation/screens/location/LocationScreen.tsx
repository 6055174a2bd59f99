import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { suggestMethodChange } from '../../../core/prayer/suggestMethods';
import type { CalculationMethod, Location } from '../../../core/settings/settingsSchema';
import { setLocation } from '../../../domain/location/setLocation';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { LocationPicker } from './LocationPicker';
import { MethodChangeDialog } from './MethodChangeDialog';

export function LocationScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  const saveLocation = useDomainAction(setLocation);
  const [suggestedMethod, setSuggestedMethod] = useState<CalculationMethod | null>(null);

  function closeScreen(): void {
    setSuggestedMethod(null);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function selectLocation(location: Location): Promise<void> {
    const method = suggestMethodChange(settings, location.countryCode);
    if (!(await saveLocation(location))) return;
    if (method) setSuggestedMethod(method);
    else closeScreen();
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('location.title')} subtitle={settings.placeName} />}
    >
      <LocationPicker onSelect={selectLocation} />
      {suggestedMethod && (
        <MethodChangeDialog suggestedMethod={suggestedMethod} onClose={closeScreen} />
      )}
    </Screen>
  );
}
