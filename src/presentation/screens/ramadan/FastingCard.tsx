import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { FastingSummary } from './FastingSummary';
import { useRamadanRecords } from './useRamadanRecords';

export function FastingCard({ settings }: { settings: LocatedSettings }): ReactElement | null {
  const navigation = useNavigation();
  const records = useRamadanRecords();
  if (!settings.ramadanMode || !records) return null;
  return (
    <FastingSummary
      settings={settings}
      records={records}
      onOpenRamadan={() => navigation.navigate('Ramadan')}
    />
  );
}
