export type JournalRouteParams = Record<never, never>;
