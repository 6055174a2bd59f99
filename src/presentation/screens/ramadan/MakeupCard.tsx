import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { calculateMakeupCount, countStatus } from '../../../core/ramadan/makeupRules';
import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { ramadanStateDocument } from '../../../data/collections/ramadan';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { RowContent } from '../../components/ListRow';
import { SheetRow } from '../../components/SheetRow';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { EarlierDaysSheet } from './EarlierDaysSheet';
import { MakeupHistorySheet } from './MakeupHistorySheet';
import { MakeupSheet } from './MakeupSheet';
import { STATUS_STYLES } from './statusStyles';

export function MakeupCard({ records }: { records: RamadanRecords }): ReactElement {
  const { t } = useFormatters();
  const { earlierOwedDayCount } = useDocument(ramadanStateDocument);
  const [isLogging, setIsLogging] = useState(false);
  const count = calculateMakeupCount(records.fastLogs, earlierOwedDayCount);
  const madeUpCount = countStatus(records.fastLogs, 'MAKEUP_DONE');
  return (
    <>
      <ListCard>
        <View className="gap-3 p-4">
          <View accessible aria-live="polite" className="flex-row items-center gap-3">
            <RowContent
              {...STATUS_STYLES[count > 0 ? 'MISSED' : 'FASTED']}
              title={count > 0 ? t('ramadan.makeup.count', { count }) : t('ramadan.makeup.none')}
              subtitle={t('ramadan.makeup.allYears')}
            />
          </View>
          <Button
            variant="tonal"
            icon="plus"
            label={t('ramadan.makeup.log')}
            onPress={() => setIsLogging(true)}
          />
        </View>
        <SheetRow
          title={t('ramadan.makeup.earlierTitle')}
          subtitle={
            earlierOwedDayCount > 0
              ? t('ramadan.makeup.dayCount', { count: earlierOwedDayCount })
              : t('ramadan.makeup.noDays')
          }
          renderSheet={(onClose) => (
            <EarlierDaysSheet initialCount={earlierOwedDayCount} {...{ records, onClose }} />
          )}
        />
        {madeUpCount > 0 && (
          <SheetRow
            title={t('ramadan.makeup.history')}
            subtitle={t('ramadan.makeup.dayCount', { count: madeUpCount })}
            renderSheet={(onClose) => <MakeupHistorySheet {...{ records, onClose }} />}
          />
        )}
      </ListCard>
      {isLogging && (
        <MakeupSheet records={records} makeupCount={count} onClose={() => setIsLogging(false)} />
      )}
    </>
  );
}
