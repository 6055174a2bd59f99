import type { JournalEntry, JournalFormValues } from '../../core/journal/journalEntrySchema';
import { isCustomPrompt } from '../../core/journal/journalPrompts';
import { journalEntryCollection } from '../../data/collections/journal';
import { deleteRecord, replaceRecord, saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

/**
 * Stores `values` in place of `storedEntry`, and returns what is stored afterwards. An entry
 * without text from the user is not stored.
 */
export async function saveJournalEntry(
  { repository, idGenerator, clock }: Services,
  storedEntry: JournalEntry | undefined,
  values: JournalFormValues,
): Promise<JournalEntry | undefined> {
  const { text } = values;
  const prompt = values.prompt.trim();
  if (text.trim() === '' && !isCustomPrompt(prompt)) {
    if (storedEntry) await deleteRecord(repository, journalEntryCollection, storedEntry);
    return undefined;
  }
  const entry: JournalEntry = {
    id: storedEntry?.id ?? idGenerator.createId(),
    date: values.date,
    ...(prompt !== '' && { prompt }),
    text,
    updatedAt: getTimestamp(clock),
  };
  await replaceRecord(repository, journalEntryCollection, storedEntry ?? entry, entry);
  return entry;
}

export function restoreJournalEntry({ repository }: Services, entry: JournalEntry): Promise<void> {
  return saveRecord(repository, journalEntryCollection, entry);
}
