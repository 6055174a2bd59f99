import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatReference } from '../../../core/quran/ayahReference';
import type { Bookmark } from '../../../core/quran/bookmarkSchema';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { AyahPreview } from './AyahPreview';
import { useDeleteBookmark } from './useDeleteBookmark';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onEditNote: (bookmark: Bookmark) => void;
}

export const BookmarkCard = memo(function BookmarkCard({
  bookmark,
  onEditNote,
}: BookmarkCardProps): ReactElement {
  const { t } = useFormatters();
  const deleteBookmark = useDeleteBookmark();
  const reference = formatReference(bookmark);
  const noteLabel = t(bookmark.note ? 'quran.bookmarks.editNote' : 'quran.bookmarks.addNote');
  return (
    <View className="px-4 pb-3">
      <ListCard>
        <AyahPreview surah={bookmark.surah} ayah={bookmark.ayah} />
        <View className="py-1">
          {bookmark.note ? (
            <Text isUserText className="px-4 pt-2">
              {bookmark.note}
            </Text>
          ) : null}
          <View className="flex-row items-center justify-between pe-1 ps-3">
            <Button
              variant="text"
              icon="pen"
              label={noteLabel}
              accessibilityLabel={`${noteLabel}, ${reference}`}
              className="shrink"
              onPress={() => onEditNote(bookmark)}
            />
            <IconButton
              icon="trash-can"
              variant="plain"
              color="textSecondary"
              label={t('quran.bookmarks.delete', { reference })}
              onPress={() => deleteBookmark(bookmark)}
            />
          </View>
        </View>
      </ListCard>
    </View>
  );
});
