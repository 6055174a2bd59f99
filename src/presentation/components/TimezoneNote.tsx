import type { ReactElement } from 'react';

import { formatTimezoneName, formatUtcOffset } from '../../core/time/formatTimezone';
import { getUtcOffsetMinutes } from '../../core/time/getUtcOffsetMinutes';
import { useFormatters } from '../hooks/useFormatters';
import { useLocalePreferences } from '../hooks/useLocalePreferences';
import { useServices } from '../hooks/useServices';
import { Text } from './Text';

interface TimezoneNoteProps {
  timezone: string;
  instantMs: number;
}

/** Names the location's zone if, at `instantMs`, its clocks differ from the device's. */
export function TimezoneNote({ timezone, instantMs }: TimezoneNoteProps): ReactElement | null {
  const { t } = useFormatters();
  const { deviceLocale } = useServices();
  if (useLocalePreferences().timezone === timezone) return null;
  const offsetMinutes = getUtcOffsetMinutes(instantMs, timezone);
  if (offsetMinutes === deviceLocale.getUtcOffsetMinutes(instantMs)) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center" className="px-2">
      {t('today.timezoneNote', {
        timezone: formatTimezoneName(timezone),
        utcOffset: formatUtcOffset(offsetMinutes),
      })}
    </Text>
  );
}
