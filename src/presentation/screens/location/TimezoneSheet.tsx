import { useState, type ReactElement } from 'react';

import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import { formatTimezoneId, formatUtcOffset } from '../../../core/time/formatTimezone';
import {
  getUtcOffsetMinutes,
  isKnownTimezone,
  listTimezones,
} from '../../../core/time/getUtcOffsetMinutes';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useCurrentMinuteMs } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';

const MAX_VISIBLE_TIMEZONE_COUNT = 20;

function searchTimezones(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  return listTimezones()
    .filter((timezone) => normalizeSearchText(timezone).includes(normalizedQuery))
    .slice(0, MAX_VISIBLE_TIMEZONE_COUNT);
}

interface TimezoneSheetProps {
  currentTimezone: string | undefined;
  onSelect: (timezone: string) => void;
  onClose: () => void;
}

export function TimezoneSheet({
  currentTimezone,
  onSelect,
  onClose,
}: TimezoneSheetProps): ReactElement {
  const { t } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const [query, setQuery] = useState('');
  const { timezone: deviceTimezone } = useLocalePreferences();
  const timezones =
    query.trim() === ''
      ? [...new Set([currentTimezone ?? deviceTimezone, deviceTimezone, 'UTC'])].filter(
          isKnownTimezone,
        )
      : searchTimezones(query);

  return (
    <Sheet title={t('location.timezone.title')} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('location.timezone.search')}
        value={query}
        onChangeText={setQuery}
      />
      {timezones.length === 0 ? (
        <EmptyState icon="clock" message={t('location.timezone.noResults')} />
      ) : (
        <ListCard>
          {timezones.map((timezone) => (
            <ListRow
              key={timezone}
              title={formatTimezoneId(timezone)}
              subtitle={formatUtcOffset(getUtcOffsetMinutes(nowMs, timezone))}
              trailing={null}
              onPress={() => {
                onClose();
                onSelect(timezone);
              }}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
