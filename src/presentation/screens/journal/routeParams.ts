export type JournalRouteParams = {
  Journal: undefined;
  /** Without `entryId`, the editor starts a new entry. */
  JournalEntry: { date?: string; entryId?: string; promptId?: string } | undefined;
};
