export type CalendarRouteParams = Record<never, never>;
