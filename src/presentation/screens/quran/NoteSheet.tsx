import type { ReactElement } from 'react';

import { MAX_NOTE_LENGTH, noteFormSchema, type Bookmark } from '../../../core/quran/bookmarkSchema';
import { saveBookmark } from '../../../domain/quran/bookmarks';
import { formatPosition } from '../../../domain/quran/formatSurahName';
import { TextFormSheet } from '../../components/TextFormSheet';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface NoteSheetProps {
  bookmark: Bookmark;
  onClose: () => void;
}

export function NoteSheet({ bookmark, onClose }: NoteSheetProps): ReactElement {
  const { t, language } = useFormatters();
  const updateBookmark = useDomainAction(saveBookmark);
  return (
    <TextFormSheet
      title={formatPosition(bookmark, language)}
      label={t('quran.bookmarks.note')}
      removedMessage={t('quran.bookmarks.noteRemoved')}
      schema={noteFormSchema}
      initialText={bookmark.note ?? ''}
      characterLimit={MAX_NOTE_LENGTH}
      onSave={(text) => updateBookmark({ ...bookmark, note: text || undefined })}
      onClose={onClose}
    />
  );
}
