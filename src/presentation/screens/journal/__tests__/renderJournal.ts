import { act } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { PreviewParameters } from '../../../../../dev/PreviewParameters';
import { renderApp } from '../../../../../test/renderApp';
import { journalEntryCollection, journalLockDocument } from '../../../../data/collections/journal';
import { intentionCollection } from '../../../../data/collections/today';
import { mockAppState } from '../../../../platform/__tests__/mockAppState';

const ENTRY_ID = '00000000-0000-4000-8000-00000000aaaa';
export const ENTRY_PATH = `journal/entry/2027-01-10/${ENTRY_ID}`;

interface JournalOptions {
  isLockEnabled?: boolean;
  parameters?: PreviewParameters;
}

/** Renders `path` with one entry in January, one in December and one intention. */
export async function renderJournal(
  path: string,
  { isLockEnabled = false, parameters }: JournalOptions = {},
) {
  const emitAppState = mockAppState();
  const app = await renderApp({
    path,
    parameters,
    seed({ addRecords, createId, setDocument }) {
      const updatedAt = '2027-01-10T20:00:00.000Z';
      setDocument(journalLockDocument, { isEnabled: isLockEnabled });
      addRecords(journalEntryCollection, [
        { id: ENTRY_ID, date: '2027-01-10', text: 'A quiet walk', updatedAt },
        { id: createId(), date: '2026-12-24', text: 'Soup from next door', updatedAt },
      ]);
      addRecords(intentionCollection, [{ id: createId(), date: '2026-11-03', text: 'Listen' }]);
    },
  });
  return { ...app, setAppState: (status: AppStateStatus) => act(async () => emitAppState(status)) };
}
