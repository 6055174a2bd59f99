export type AdhkarRouteParams = Record<never, never>;
