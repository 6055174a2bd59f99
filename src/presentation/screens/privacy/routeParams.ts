export type PrivacyRouteParams = Record<never, never>;
