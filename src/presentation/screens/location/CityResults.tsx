import { useMemo, type ReactElement } from 'react';

import type { Location } from '../../../core/settings/settingsSchema';
import { getCityName } from '../../../data/content/getCityName';
import { searchCities, type City } from '../../../data/content/searchCities';
import { createCityLocation } from '../../../domain/location/createLocation';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_VISIBLE_CITY_COUNT = 12;

interface CityResultsProps {
  query: string;
  onSelect: (location: Location) => void;
  onEnterCoordinates: () => void;
}

export function CityResults({
  query,
  onSelect,
  onEnterCoordinates,
}: CityResultsProps): ReactElement {
  const { t, language } = useFormatters();
  const cities = useMemo(() => searchCities(query).slice(0, MAX_VISIBLE_CITY_COUNT), [query]);

  function formatArea(city: City): string {
    const isArabic = language === 'ar';
    // Regions have only Latin names, and a city with an Arabic name is the largest of its name.
    const region = isArabic && city.arabicName ? '' : city.region;
    return [region, isArabic ? city.arabicCountryName : city.countryName]
      .filter(Boolean)
      .join(t('common.listSeparator'));
  }

  if (cities.length === 0) {
    return (
      <EmptyState
        icon="map-location-dot"
        message={t('location.noResults', { query: query.trim() })}
        action={{
          label: t('location.coordinates.title'),
          variant: 'tonal',
          onPress: onEnterCoordinates,
        }}
      />
    );
  }
  return (
    <ListCard>
      {cities.map((city, index) => (
        <ListRow
          key={index}
          title={getCityName(city, language)}
          subtitle={formatArea(city)}
          trailing={null}
          onPress={() => onSelect(createCityLocation(city))}
        />
      ))}
    </ListCard>
  );
}
