export type AboutRouteParams = { About: undefined };
