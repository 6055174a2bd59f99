export type QuranRouteParams = Record<never, never>;
