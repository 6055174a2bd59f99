import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { JournalEntry } from '../../../core/journal/journalEntrySchema';
import { PROMPT_IDS } from '../../../core/journal/journalPrompts';
import {
  isDateInRange,
  isoDateSchema,
  SUPPORTED_DATE_RANGE,
  type IsoDate,
} from '../../../core/time/isoDate';
import { journalEntryCollection } from '../../../data/collections/journal';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { JournalEditor } from './JournalEditor';
import { JournalLockScreen, JournalMessageScreen } from './messageScreens';
import type { JournalRouteParams } from './routeParams';
import { useJournalLock, type JournalLock } from './useJournalLock';

interface StoredEntryEditorProps {
  date: IsoDate;
  entryId: string;
  lock: JournalLock;
}

function StoredEntryEditor({ date, entryId, lock }: StoredEntryEditorProps): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const entries = useRecords(journalEntryCollection, { start: date, end: date });
  // Kept once found: the editor stays open if it moves the entry to another date or empties it.
  const [entry, setEntry] = useState<JournalEntry>();
  const loadedEntry = entries?.find(({ id }) => id === entryId);
  if (loadedEntry && !entry) setEntry(loadedEntry);

  if (entry) {
    const initialValues = { date, prompt: entry.prompt ?? '', text: entry.text };
    return <JournalEditor initialEntry={entry} initialValues={initialValues} lock={lock} />;
  }
  if (lock.isLocked) return <JournalLockScreen lock={lock} />;
  return (
    <JournalMessageScreen>
      {entries ? (
        <EmptyState
          icon="pen-nib"
          message={t('journal.editor.notFound')}
          action={{
            label: t('journal.editor.openJournal'),
            onPress: () => navigation.dispatch(StackActions.popTo('Journal')),
          }}
        />
      ) : (
        <LoadingState />
      )}
    </JournalMessageScreen>
  );
}

export function JournalEntryScreen(): ReactElement {
  const { t } = useFormatters();
  const lock = useJournalLock();
  const today = useToday();
  // Only the first parameters count: the editor updates them, and a link must not replace a draft.
  const [params = {}] = useState(useRoute<RouteProp<JournalRouteParams, 'JournalEntry'>>().params);
  const date = isoDateSchema.safeParse(params.date).data ?? today;

  if (params.entryId) return <StoredEntryEditor date={date} entryId={params.entryId} lock={lock} />;

  const promptId = PROMPT_IDS.find((id) => id === params.promptId);
  const initialValues = {
    date: isDateInRange(date, { start: SUPPORTED_DATE_RANGE.start, end: today }) ? date : today,
    prompt: promptId ? t(`journal.prompts.${promptId}`) : '',
    text: '',
  };
  return <JournalEditor initialValues={initialValues} lock={lock} />;
}
