import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IsoDate } from '../../../core/time/isoDate';
import { EmptyState } from '../../components/EmptyState';
import { useFormatters } from '../../hooks/useFormatters';

export type JournalTab = 'entries' | 'intentions';

export interface JournalQuery {
  tab: JournalTab;
  query: string;
  endDate: IsoDate | undefined;
}

export function JournalEmptyState({ tab, query, endDate }: JournalQuery): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  if (query !== '') {
    return (
      <EmptyState
        icon="magnifying-glass"
        tone="neutral"
        message={t('journal.noResults', { query })}
      />
    );
  }
  if (endDate) return <EmptyState icon="calendar-day" message={t('journal.nothingEarlier')} />;

  function startWriting(): void {
    if (tab === 'entries') navigation.navigate('JournalEntry');
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  }

  return (
    <EmptyState
      icon={tab === 'entries' ? 'pen-nib' : 'feather'}
      message={t(`journal.${tab}.empty`)}
      action={{ label: t(`journal.${tab}.emptyAction`), onPress: startWriting }}
    />
  );
}
