import type { ReactElement } from 'react';

import { hasLocation } from '../../../core/settings/settingsSchema';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { NoLocationState } from '../../components/NoLocationState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { FastingSummary } from './FastingSummary';
import { MakeupCard } from './MakeupCard';
import { ModeSettings } from './ModeSettings';
import { RamadanYear } from './RamadanYear';
import { useRamadanRecords } from './useRamadanRecords';

export function RamadanScreen(): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  const records = useRamadanRecords();
  return (
    <Screen header={<ScreenHeader title={t('ramadan.title')} />}>
      {records ? (
        <>
          {hasLocation(settings) ? (
            <FastingSummary settings={settings} records={records} />
          ) : (
            <Card>
              <NoLocationState message={t('ramadan.noLocation')} />
            </Card>
          )}
          <ModeSettings />
          <MakeupCard records={records} />
          <RamadanYear records={records} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
