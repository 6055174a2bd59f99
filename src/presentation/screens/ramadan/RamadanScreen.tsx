import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { NoLocationState } from '../../components/NoLocationState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { FastingSummary } from './FastingSummary';
import { MakeupCard } from './MakeupCard';
import { ModeSettings } from './ModeSettings';
import { RamadanYear } from './RamadanYear';
import { useRamadanRecords } from './useRamadanRecords';

const VIEWS = ['overview', 'log'] as const;

function RamadanOverview({ records }: { records: RamadanRecords }): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  return (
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
    </>
  );
}

export function RamadanScreen(): ReactElement {
  const { t } = useFormatters();
  const records = useRamadanRecords();
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const ViewContent = view === 'overview' ? RamadanOverview : RamadanYear;
  const header = (
    <>
      <ScreenHeader title={t('ramadan.title')} />
      <View className="px-4 pb-3">
        <SegmentedControl
          label={t('calendar.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`ramadan.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {records ? <ViewContent records={records} /> : <LoadingState />}
    </Screen>
  );
}
