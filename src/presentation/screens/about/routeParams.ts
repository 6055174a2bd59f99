export type AboutRouteParams = Record<never, never>;
