import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MAX_NOTE_LENGTH, noteFormSchema, type Bookmark } from '../../../core/quran/bookmarkSchema';
import { countCharacters } from '../../../core/text/countCharacters';
import { saveBookmark } from '../../../domain/quran/bookmarks';
import { formatPosition } from '../../../domain/quran/formatSurahName';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface NoteSheetProps {
  bookmark: Bookmark;
  onClose: () => void;
}

export function NoteSheet({ bookmark, onClose }: NoteSheetProps): ReactElement {
  const { t, language } = useFormatters();
  const updateBookmark = useDomainAction(saveBookmark);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: bookmark.note ?? '' },
  });
  const length = countCharacters(useWatch({ control, name: 'note' }));
  const submitNote = handleSubmit(async ({ note }) => {
    if (await updateBookmark({ ...bookmark, note: note || undefined })) onClose();
  });

  return (
    <FormSheet
      title={formatPosition(bookmark, language)}
      isDirty={formState.isDirty}
      onSubmit={() => submitNote()}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="note"
        label={t('quran.bookmarks.note')}
        hint={t('common.characterCount', { length, limit: MAX_NOTE_LENGTH })}
      />
    </FormSheet>
  );
}
