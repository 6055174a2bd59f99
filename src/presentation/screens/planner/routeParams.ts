export type PlannerRouteParams = Record<never, never>;
