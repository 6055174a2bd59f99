import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { IsoDate } from '../../../core/time/isoDate';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { DateButton } from './DateButton';

interface JournalHeaderProps {
  /** The date at which the list starts. Undefined for the latest records. */
  endDate: IsoDate | undefined;
  onChangeEndDate: (endDate: IsoDate | undefined) => void;
}

export const JournalHeader = memo(function JournalHeader({
  endDate,
  onChangeEndDate,
}: JournalHeaderProps): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const actions = (
    <>
      <DateButton
        label={t('journal.goToDate')}
        value={endDate ?? today}
        onSelect={(date) => onChangeEndDate(date < today ? date : undefined)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('journal.newEntry')}
        onPress={() => navigation.navigate('JournalEntry', { date: endDate })}
      />
    </>
  );
  return <ScreenHeader title={t('journal.title')} actions={actions} />;
});
