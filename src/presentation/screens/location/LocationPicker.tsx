import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type { Location } from '../../../core/settings/settingsSchema';
import { loadCityTable } from '../../../data/content/cityTable';
import type { PositionFailure } from '../../../domain/services/LocationProvider';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { CityResults } from './CityResults';
import { CoordinatesSheet } from './CoordinatesSheet';
import { RecentLocations } from './RecentLocations';
import { useLocationRequest } from './useLocationRequest';

interface LocationPickerProps {
  /** Why an earlier attempt to read the position led here. */
  initialFailure?: PositionFailure;
  onSelect: (location: Location) => void;
}

/** The city search, with the current position, recent cities and manual coordinates. */
export function LocationPicker({ initialFailure, onSelect }: LocationPickerProps): ReactElement {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState(initialFailure);
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);
  const { isLocating, requestLocation } = useLocationRequest(onSelect, setFailure);

  // Loads the cities while the user reaches for the keyboard, so the first letter is not delayed.
  useEffect(() => {
    const idleCallbackId = requestIdleCallback(loadCityTable);
    return () => cancelIdleCallback(idleCallbackId);
  }, []);

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SearchField label={t('location.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6">
        {query.trim() === '' ? (
          <>
            {failure && <Notice tone="accent" message={t(`location.failures.${failure}`)} />}
            <ListCard>
              <ListRow
                icon="location-crosshairs"
                title={t('location.useCurrent')}
                subtitle={t(isLocating ? 'location.locating' : 'location.useCurrentHint')}
                trailing={
                  isLocating ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined
                }
                onPress={requestLocation}
              />
              <ListRow
                icon="globe"
                title={t('location.coordinates.title')}
                subtitle={t('location.coordinates.hint')}
                onPress={() => setIsEnteringCoordinates(true)}
              />
            </ListCard>
            <RecentLocations onSelect={onSelect} />
          </>
        ) : (
          <CityResults
            query={query}
            onSelect={onSelect}
            onEnterCoordinates={() => setIsEnteringCoordinates(true)}
          />
        )}
      </ScrollView>
      {isEnteringCoordinates && (
        <CoordinatesSheet onSelect={onSelect} onClose={() => setIsEnteringCoordinates(false)} />
      )}
    </View>
  );
}
