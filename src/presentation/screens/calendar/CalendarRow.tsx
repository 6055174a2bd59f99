import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';

export function CalendarRow(): ReactElement {
  const { t, formatHijriDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="calendar-days"
      title={t('calendar.title')}
      subtitle={formatHijriDate(useToday())}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
