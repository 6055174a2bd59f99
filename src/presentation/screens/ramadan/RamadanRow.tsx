import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  countDaysUntilRamadan,
  findRamadanPeriod,
  getRamadanDay,
} from '../../../core/ramadan/ramadanPeriod';
import { isDateInRange } from '../../../core/time/isoDate';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRamadanRecords } from './useRamadanRecords';

export function RamadanRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const records = useRamadanRecords();

  function formatSubtitle(): string | undefined {
    if (!records) return undefined;
    const period = findRamadanPeriod(today, records);
    if (isDateInRange(today, period))
      return t('ramadan.day', { day: getRamadanDay(period, today) });
    if (today === period.eidDate) return t('ramadan.eidGreeting');
    return t('ramadan.expectedIn', { count: countDaysUntilRamadan(today, records) });
  }

  return (
    <ListRow
      icon="moon"
      title={t('ramadan.title')}
      subtitle={formatSubtitle()}
      onPress={() => navigation.navigate('Ramadan')}
    />
  );
}
