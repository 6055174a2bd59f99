import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  formatReference,
  isSameReference,
  type AyahReference,
} from '../../../core/quran/ayahReference';
import { bookmarkCollection, quranProgressDocument } from '../../../data/collections/quran';
import { addBookmark } from '../../../domain/quran/bookmarks';
import { markReadTo, replaceProgress } from '../../../domain/quran/progress';
import { Icon } from '../../components/Icon';
import { useShowSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useDeleteBookmark } from './useDeleteBookmark';

const CONTROL_CLASS_NAME =
  'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-2 active:opacity-60';

interface MarkReadButtonProps {
  reference: AyahReference;
  isMarked: boolean;
}

function MarkReadButton({ reference, isMarked }: MarkReadButtonProps): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const progress = useDocument(quranProgressDocument);
  const saveMark = useDomainAction(markReadTo);
  const restoreProgress = useDomainAction(replaceProgress);
  const labelValues = { reference: formatReference(reference) };

  async function markAyah(): Promise<void> {
    // A second tap must not replace the undo of the first with one that restores nothing.
    if (isMarked || !(await saveMark(reference))) return;
    showSnackbar({
      message: t('quran.reader.marked', labelValues),
      onUndo: () => restoreProgress(progress),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={
        isMarked
          ? `${t('quran.reader.readToHere')}, ${labelValues.reference}`
          : t('quran.reader.markRead', labelValues)
      }
      onPress={markAyah}
      className={`shrink ${CONTROL_CLASS_NAME}`}
    >
      <Icon source="check" color={isMarked ? 'primary' : 'textSecondary'} />
      {isMarked && (
        <Text variant="caption" weight="semibold" color="primary" className="shrink">
          {t('quran.reader.readToHere')}
        </Text>
      )}
    </Pressable>
  );
}

function BookmarkToggle({ reference }: { reference: AyahReference }): ReactElement {
  const { t } = useFormatters();
  const bookmark = useRecords(bookmarkCollection)?.find((other) =>
    isSameReference(other, reference),
  );
  const createBookmark = useDomainAction(addBookmark);
  const deleteBookmark = useDeleteBookmark();
  return (
    <Pressable
      role="checkbox"
      aria-checked={bookmark !== undefined}
      aria-label={t('quran.reader.bookmark', { reference: formatReference(reference) })}
      onPress={() => (bookmark ? deleteBookmark(bookmark) : createBookmark(reference))}
      className={CONTROL_CLASS_NAME}
    >
      <Icon
        source="bookmark"
        isOutlined={!bookmark}
        color={bookmark ? 'primary' : 'textSecondary'}
      />
    </Pressable>
  );
}

export function AyahActions({ reference, isMarked }: MarkReadButtonProps): ReactElement {
  return (
    <View className="-me-3 shrink grow flex-row items-center justify-end">
      <MarkReadButton reference={reference} isMarked={isMarked} />
      <BookmarkToggle reference={reference} />
    </View>
  );
}
