export type QiblaRouteParams = { Qibla: undefined };
