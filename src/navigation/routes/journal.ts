import type { JournalRouteParams } from '../../presentation/screens/journal/routeParams';
import type { RouteTable } from '../RouteTable';

/** Each screen must call `useJournalLock`, and show no journal text while it is locked. */
export const JOURNAL_ROUTES: RouteTable<JournalRouteParams> = {
  Journal: {
    path: 'journal',
    getComponent: () => require('../../presentation/screens/journal/JournalScreen').JournalScreen,
  },
  JournalEntry: {
    path: 'journal/entry/:date?/:entryId?',
    getComponent: () =>
      require('../../presentation/screens/journal/JournalEntryScreen').JournalEntryScreen,
  },
};
