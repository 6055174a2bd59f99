export type QiblaRouteParams = Record<never, never>;
