export type PrivacyRouteParams = { Privacy: undefined };
