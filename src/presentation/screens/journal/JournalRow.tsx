import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { JournalRecord } from '../../../core/journal/journalSearch';
import { getDateParts, type IsoDate } from '../../../core/time/isoDate';
import { journalEntryCollection } from '../../../data/collections/journal';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { RecordText } from './RecordText';

const CARD_CLASS_NAME = 'flex-row gap-3 rounded-card border border-border bg-surface p-3';

const DateBadge = memo(function DateBadge({ date }: { date: IsoDate }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View className="min-w-12 items-center self-start rounded-[14px] bg-surface-muted px-1.5 py-1.5">
      <Text variant="small" color="textSecondary">
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="screenTitle" isTabular>
        {getDateParts(date).day}
      </Text>
    </View>
  );
});

interface JournalRowProps {
  record: JournalRecord;
  /** An entry shows an excerpt and opens the editor. An intention is shown whole. */
  isEntry: boolean;
  isFirstOfMonth: boolean;
}

export const JournalRow = memo(function JournalRow({
  record: { id, date, prompt, text },
  isEntry,
  isFirstOfMonth,
}: JournalRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { repository } = useServices();

  async function openEntry(): Promise<void> {
    // With its partition loaded, the editor renders without a loading screen before it.
    await Promise.allSettled([repository.load(journalEntryCollection, date)]);
    navigation.navigate('JournalEntry', { date, entryId: id });
  }

  const content = (
    <>
      <DateBadge date={date} />
      <View className="flex-1 justify-center gap-0.5">
        {prompt ? (
          <RecordText
            variant="caption"
            weight="semibold"
            color="accent"
            numberOfLines={2}
            text={prompt}
          />
        ) : null}
        <RecordText numberOfLines={isEntry ? 3 : undefined} text={text} isExcerpt={isEntry} />
      </View>
    </>
  );
  return (
    <View className="gap-2 px-4 pt-2">
      {isFirstOfMonth && (
        <Text role="heading" variant="sectionLabel" color="textSecondary" className="px-1 pt-3">
          {formatDate(date, 'monthYear')}
        </Text>
      )}
      {isEntry ? (
        <Pressable
          role="button"
          accessibilityHint={formatDate(date, 'long')}
          onPress={openEntry}
          className={`${CARD_CLASS_NAME} active:bg-surface-muted`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CARD_CLASS_NAME}>
          {content}
        </View>
      )}
    </View>
  );
});
