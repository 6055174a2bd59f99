export type ZakatRouteParams = Record<never, never>;
