import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IsoDate } from '../../../core/time/isoDate';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import type { JournalTab } from './JournalEmptyState';
import { JournalHeader } from './JournalHeader';
import { JournalList } from './JournalList';
import { JournalLockScreen } from './messageScreens';
import { DailyPromptCard } from './PromptCard';
import { useJournalLock } from './useJournalLock';

const TABS: JournalTab[] = ['entries', 'intentions'];

export function JournalScreen(): ReactElement {
  const { t, formatDate } = useFormatters();
  const lock = useJournalLock();
  const [tab, setTab] = useState<JournalTab>('entries');
  const [query, setQuery] = useState('');
  const [endDate, setEndDate] = useState<IsoDate>();

  if (lock.isLocked) return <JournalLockScreen lock={lock} />;

  return (
    <Screen
      isScrollable={false}
      header={<JournalHeader endDate={endDate} onChangeEndDate={setEndDate} />}
    >
      <View className="px-4 pb-3">
        <SearchField label={t(`journal.${tab}.search`)} value={query} onChangeText={setQuery} />
      </View>
      <JournalList tab={tab} query={query.trim()} endDate={endDate}>
        <SegmentedControl
          label={t('journal.title')}
          options={TABS.map((value) => ({ value, label: t(`journal.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
        {lock.status === 'NO_PASSCODE' && (
          <Notice icon="lock-open" message={t('journal.lock.noPasscode')} />
        )}
        {endDate && (
          <Notice
            icon="calendar-day"
            message={t('journal.endDateNotice', { date: formatDate(endDate, 'long') })}
            action={{ label: t('journal.showLatest'), onPress: () => setEndDate(undefined) }}
          />
        )}
        {tab === 'entries' && query.trim() === '' && !endDate && <DailyPromptCard />}
      </JournalList>
    </Screen>
  );
}
