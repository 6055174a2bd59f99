export type HabitsRouteParams = Record<never, never>;
