import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { parseSearchTerms, type JournalRecord } from '../../../core/journal/journalSearch';
import { journalEntryCollection } from '../../../data/collections/journal';
import { intentionCollection } from '../../../data/collections/today';
import type { JournalCollection, ScanResult } from '../../../domain/journal/journalScan';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { JournalEmptyState, type JournalQuery, type JournalTab } from './JournalEmptyState';
import { JournalRow } from './JournalRow';
import { SearchTermsContext } from './RecordText';
import { useJournalScan } from './useJournalScan';

const COLLECTIONS: Record<JournalTab, JournalCollection> = {
  entries: journalEntryCollection,
  intentions: intentionCollection,
};
const INITIAL_ROW_COUNT = 5;
const MONTH_LENGTH = 'YYYY-MM'.length;

interface ListItem {
  record: JournalRecord;
  isFirstOfMonth: boolean;
}

function createListItems(records: readonly JournalRecord[]): ListItem[] {
  return records.map((record, index) => ({
    record,
    isFirstOfMonth: !records[index - 1]?.date.startsWith(record.date.slice(0, MONTH_LENGTH)),
  }));
}

/** Entries or intentions by month, newest first. `children` scroll above them. */
export function JournalList({
  children,
  ...journalQuery
}: JournalQuery & { children: ReactNode }): ReactElement {
  const { tab, query, endDate } = journalQuery;
  const { t } = useFormatters();
  const list = useRef<FlatList<ListItem>>(null);
  const scrollOffset = useRef(0);
  const filter = useMemo(() => ({ terms: parseSearchTerms(query), endDate }), [query, endDate]);
  const { result, loadMore, retry } = useJournalScan(COLLECTIONS[tab], filter);
  const items = useMemo(() => createListItems(result?.records ?? []), [result]);

  useEffect(() => {
    // Scrolling forces a layout, which a list that is already at its top does not need.
    if (scrollOffset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const { terms } = result?.filter ?? filter;

  function renderFooter({ cursor, hasFailedRead }: ScanResult): ReactNode {
    if (cursor !== undefined) {
      return (
        <Text variant="caption" color="textSecondary" align="center" className="py-6">
          {t('journal.searching')}
        </Text>
      );
    }
    const isEmpty = items.length === 0 && !hasFailedRead;
    return isEmpty && <JournalEmptyState {...journalQuery} />;
  }

  return (
    <SearchTermsContext value={terms}>
      <FlatList
        ref={list}
        data={items}
        keyExtractor={({ record }) => `${record.date}/${record.id}`}
        renderItem={({ item }) => <JournalRow {...item} isEntry={tab === 'entries'} />}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            {children}
            {result?.hasFailedRead && (
              <Notice
                message={t('journal.readFailed')}
                action={{ label: t('common.actions.retry'), onPress: retry }}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="pb-6">{result ? renderFooter(result) : <LoadingState />}</View>
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={5}
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </SearchTermsContext>
  );
}
