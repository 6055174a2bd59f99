import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IsoDate } from '../../../core/time/isoDate';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { DateButton } from './DateButton';
import type { JournalTab } from './JournalEmptyState';
import { JournalList } from './JournalList';
import { JournalLockScreen } from './messageScreens';
import { DailyPromptCard } from './PromptCard';
import { useJournalLock } from './useJournalLock';

const TABS: JournalTab[] = ['entries', 'intentions'];

export function JournalScreen(): ReactElement {
  const { t, formatDate } = useFormatters();
  const navigation = useNavigation();
  const lock = useJournalLock();
  const today = useToday();
  const [tab, setTab] = useState<JournalTab>('entries');
  const [query, setQuery] = useState('');
  const [endDate, setEndDate] = useState<IsoDate>();

  if (lock.isLocked) return <JournalLockScreen lock={lock} />;

  const actions = (
    <>
      <DateButton
        label={t('journal.goToDate')}
        value={endDate ?? today}
        onSelect={(date) => setEndDate(date < today ? date : undefined)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('journal.newEntry')}
        onPress={() => navigation.navigate('JournalEntry', { date: endDate })}
      />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('journal.title')} actions={actions} />}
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
