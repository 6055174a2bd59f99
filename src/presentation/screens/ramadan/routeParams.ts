export type RamadanRouteParams = Record<never, never>;
