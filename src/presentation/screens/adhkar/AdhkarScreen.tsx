import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getSessionCounts, isDhikrFinished } from '../../../core/adhkar/adhkarProgress';
import { ADHKAR_SESSIONS } from '../../../core/adhkar/dhikrCountSchema';
import { dhikrCountCollection } from '../../../data/collections/adhkar';
import { listAdhkar } from '../../../data/content/adhkar/listAdhkar';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { AdhkarDisplaySheet } from './AdhkarDisplaySheet';
import { DhikrList } from './DhikrList';
import { useAdhkarListKey } from './useAdhkarListKey';

export function AdhkarScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t, formatDate } = useFormatters();
  const [listKey, setSession] = useAdhkarListKey();
  const [isDisplaySheetOpen, setIsDisplaySheetOpen] = useState(false);
  const { date, session } = listKey;
  const adhkar = useMemo(() => listAdhkar(session), [session]);
  const records = useRecords(dhikrCountCollection, { start: date, end: date });
  const counts = useMemo(() => records && getSessionCounts(records, session), [records, session]);
  const finishedCount = adhkar.filter((dhikr) => isDhikrFinished(dhikr, counts ?? {})).length;
  const progress = counts && t('adhkar.progress', { finishedCount, totalCount: adhkar.length });

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('adhkar.title')}
          subtitle={[formatDate(date, 'medium'), progress].filter(Boolean).join(' · ')}
          actions={
            <IconButton
              icon="font"
              label={t('adhkar.display.title')}
              onPress={() => setIsDisplaySheetOpen(true)}
            />
          }
        />
      }
    >
      <View className="gap-2 px-4 pb-2">
        <SegmentedControl
          label={t('adhkar.title')}
          options={ADHKAR_SESSIONS.map((value) => ({
            value,
            label: t(`adhkar.sessions.${value}`),
          }))}
          value={session}
          onChange={setSession}
        />
        <ProgressBar fraction={finishedCount / adhkar.length} />
      </View>
      {counts ? (
        <DhikrList key={`${date}/${session}`} listKey={listKey} adhkar={adhkar} counts={counts} />
      ) : (
        <LoadingState />
      )}
      {isDisplaySheetOpen && <AdhkarDisplaySheet onClose={() => setIsDisplaySheetOpen(false)} />}
    </Screen>
  );
}
