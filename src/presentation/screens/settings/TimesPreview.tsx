import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasLocation, type Settings } from '../../../core/settings/settingsSchema';
import { PrayerTimeStrip } from '../../components/PrayerTimeStrip';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';

/** Today's times under `settings`. */
export function TimesPreview({ settings }: { settings: Settings }): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  if (!hasLocation(settings)) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.previewNeedsLocation')}
      </Text>
    );
  }
  return (
    <View>
      <Text variant="sectionLabel" color="textSecondary" align="center">
        {t('settings.preview', { placeName: settings.placeName })}
      </Text>
      <PrayerTimeStrip date={today} settings={settings} />
    </View>
  );
}
