import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Location } from '../../../core/settings/settingsSchema';
import { setLocation } from '../../../domain/location/setLocation';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { LocationPicker } from './LocationPicker';

export function LocationScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { placeName } = useSettings();
  const saveLocation = useDomainAction(setLocation);

  async function selectLocation(location: Location): Promise<void> {
    if ((await saveLocation(location)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('location.title')} subtitle={placeName} />}
    >
      <LocationPicker onSelect={selectLocation} />
    </Screen>
  );
}
