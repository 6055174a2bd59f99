import type { ReactElement } from 'react';

import type { Location } from '../../../core/settings/settingsSchema';
import { formatTimezoneId } from '../../../core/time/formatTimezone';
import { deviceStateDocument } from '../../../data/collections/settings';
import { ListCard } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

export function RecentLocations({
  onSelect,
}: {
  onSelect: (location: Location) => void;
}): ReactElement | null {
  const { t } = useFormatters();
  const { latitude, longitude } = useSettings();
  const { recentLocations } = useDocument(deviceStateDocument);
  if (recentLocations.length === 0) return null;
  return (
    <Section label={t('location.recent')}>
      <ListCard>
        {recentLocations.map((location) => {
          const isInUse = location.latitude === latitude && location.longitude === longitude;
          return (
            <ListRow
              key={`${location.placeName}/${location.timezone}`}
              icon="clock-rotate-left"
              tone="neutral"
              title={location.placeName}
              subtitle={isInUse ? t('location.inUse') : formatTimezoneId(location.timezone)}
              trailing={isInUse && <CheckCircle isChecked />}
              onPress={() => onSelect(location)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
