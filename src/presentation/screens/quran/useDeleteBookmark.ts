import { useCallback } from 'react';

import { formatReference } from '../../../core/quran/ayahReference';
import type { Bookmark } from '../../../core/quran/bookmarkSchema';
import { deleteBookmark, saveBookmark } from '../../../domain/quran/bookmarks';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that deletes a bookmark and offers to restore it with its note. */
export function useDeleteBookmark(): (bookmark: Bookmark) => Promise<void> {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const removeBookmark = useDomainAction(deleteBookmark);
  const restoreBookmark = useDomainAction(saveBookmark);
  return useCallback(
    async (bookmark) => {
      if (!(await removeBookmark(bookmark))) return;
      showSnackbar({
        message: t('quran.bookmarks.deleted', { reference: formatReference(bookmark) }),
        onUndo: () => restoreBookmark(bookmark),
      });
    },
    [removeBookmark, restoreBookmark, showSnackbar, t],
  );
}
