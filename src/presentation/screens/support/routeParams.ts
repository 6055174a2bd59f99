export type SupportRouteParams = Record<never, never>;
