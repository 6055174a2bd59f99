import {
  keepValidFields,
  type JournalEntry,
  type JournalFormValues,
} from '../../core/journal/journalEntrySchema';
import { StorageError } from '../../data/storage/StorageError';
import type { Services } from '../services/Services';
import { saveJournalEntry } from './saveJournalEntry';

const AUTOSAVE_INTERVAL_MS = 500;

export interface AutosaveState {
  storedEntry: JournalEntry | undefined;
  failure?: 'valueTooLarge' | 'actionFailed';
}

export interface JournalAutosave {
  /**
   * Saves the newest `values` within `AUTOSAVE_INTERVAL_MS`. Later calls do not postpone it. A
   * field over its limit keeps its last valid value.
   */
  schedule(values: JournalFormValues): void;
  /** Saves scheduled values at once. Never rejects. */
  flush(): Promise<AutosaveState>;
}

export function createJournalAutosave(
  services: Services,
  initialEntry: JournalEntry | undefined,
  onChange: (state: AutosaveState) => void,
): JournalAutosave {
  let validValues = { prompt: initialEntry?.prompt ?? '', text: initialEntry?.text ?? '' };
  let pendingValues: JournalFormValues | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Saves run in sequence, because each needs the partition that the previous one wrote.
  let lastSave = Promise.resolve<AutosaveState>({ storedEntry: initialEntry });

  async function savePendingValues(state: AutosaveState): Promise<AutosaveState> {
    const values = pendingValues;
    if (!values) return state;
    pendingValues = undefined;
    const nextState = await saveJournalEntry(services, state.storedEntry, values).then(
      (storedEntry): AutosaveState => ({ storedEntry }),
      (error: unknown): AutosaveState => {
        pendingValues ??= values;
        const isTooLarge = error instanceof StorageError && error.code === 'VALUE_TOO_LARGE';
        return { ...state, failure: isTooLarge ? 'valueTooLarge' : 'actionFailed' };
      },
    );
    onChange(nextState);
    return nextState;
  }

  function flush(): Promise<AutosaveState> {
    clearTimeout(timer);
    timer = undefined;
    lastSave = lastSave.then(savePendingValues);
    return lastSave;
  }

  return {
    flush,
    schedule(values) {
      pendingValues = keepValidFields(values, validValues);
      validValues = pendingValues;
      timer ??= setTimeout(flush, AUTOSAVE_INTERVAL_MS);
    },
  };
}
