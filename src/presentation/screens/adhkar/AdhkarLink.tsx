import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { AdhkarSession } from '../../../core/adhkar/dhikrCountSchema';
import type { TimeName } from '../../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { OpenPalmsIcon } from './OpenPalmsIcon';

const LINKED_SESSIONS: Partial<Record<TimeName, AdhkarSession>> = {
  fajr: 'MORNING',
  sunrise: 'MORNING',
  asr: 'EVENING',
  maghrib: 'EVENING',
};

/** Shown from Fajr to Dhuhr and from Asr to Isha. It reads neither the texts nor the counts. */
export function AdhkarLink({ settings }: { settings: LocatedSettings }): ReactElement | null {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const session = LINKED_SESSIONS[useCurrentEvent(settings).timeName];
  if (!session) return null;
  const label = t(`adhkar.links.${session}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('Adhkar')}
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-2 active:bg-surface-muted"
    >
      <Icon source={OpenPalmsIcon} color="primary" />
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
      <Icon source="chevron-right" size={13} color="outline" />
    </Pressable>
  );
}
