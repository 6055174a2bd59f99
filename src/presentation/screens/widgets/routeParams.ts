export type WidgetsRouteParams = Record<never, never>;
