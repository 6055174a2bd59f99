import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import { compareReferences } from '../../../core/quran/ayahReference';
import type { Bookmark } from '../../../core/quran/bookmarkSchema';
import { bookmarkCollection } from '../../../data/collections/quran';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { BookmarkCard } from './BookmarkCard';
import { NoteSheet } from './NoteSheet';
import { useOpenSurahList } from './useOpenSurahList';

export function BookmarksScreen(): ReactElement {
  const { t } = useFormatters();
  const openSurahList = useOpenSurahList();
  const records = useRecords(bookmarkCollection);
  const bookmarks = useMemo(() => records && [...records].sort(compareReferences), [records]);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('quran.bookmarks.title')} />}>
      {bookmarks ? (
        <FlashList
          data={bookmarks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BookmarkCard bookmark={item} onEditNote={setEditedBookmark} />}
          // Otherwise a restored first bookmark would be inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark"
              title={t('quran.bookmarks.emptyTitle')}
              message={t('quran.bookmarks.emptyMessage')}
              action={{ label: t('quran.reader.browse'), onPress: openSurahList }}
            />
          }
        />
      ) : (
        <LoadingState />
      )}
      {editedBookmark && (
        <NoteSheet bookmark={editedBookmark} onClose={() => setEditedBookmark(null)} />
      )}
    </Screen>
  );
}
