export type SupportRouteParams = { Support: undefined };
