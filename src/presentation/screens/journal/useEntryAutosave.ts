import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { JournalEntry, JournalFormValues } from '../../../core/journal/journalEntrySchema';
import {
  createJournalAutosave,
  type AutosaveState,
} from '../../../domain/journal/createJournalAutosave';
import { restoreJournalEntry } from '../../../domain/journal/saveJournalEntry';
import { useShowSnackbar } from '../../components/Snackbar';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

interface EntryAutosave extends AutosaveState {
  /** Resolves to whether the entry is deleted. Undo is offered when the editor unmounts. */
  deleteEntry: () => Promise<boolean>;
}

/** Saves `form` while it changes, when the app leaves the foreground, and on unmount. */
export function useEntryAutosave(
  form: UseFormReturn<JournalFormValues>,
  initialEntry: JournalEntry | undefined,
): EntryAutosave {
  const { t } = useFormatters();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const restoreEntry = useDomainAction(restoreJournalEntry);
  const [state, setState] = useState<AutosaveState>({ storedEntry: initialEntry });
  const [autosave] = useState(() => createJournalAutosave(services, initialEntry, setState));
  // Erasing all text also deletes an entry. Undo then restores it as it was opened.
  const restorableEntry = useRef(initialEntry);

  const finishEditing = useEffectEvent(async () => {
    const { storedEntry, failure } = await autosave.flush();
    const entry = restorableEntry.current;
    if (failure) showSnackbar({ message: t('common.errors.actionFailed') });
    else if (entry && !storedEntry) {
      showSnackbar({ message: t('journal.deleted'), onUndo: () => restoreEntry(entry) });
    }
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => autosave.schedule({ ...values }),
    });
    return () => {
      unsubscribe();
      void finishEditing();
    };
  }, [autosave, form]);

  useAppStateChange((appState) => {
    if (appState !== 'active') void autosave.flush();
  });

  async function deleteEntry(): Promise<boolean> {
    restorableEntry.current = (await autosave.flush()).storedEntry ?? restorableEntry.current;
    autosave.schedule({ ...form.getValues(), prompt: '', text: '' });
    return (await autosave.flush()).storedEntry === undefined;
  }

  return { ...state, deleteEntry };
}
