export type RemindersRouteParams = Record<never, never>;
