export type AdhkarRouteParams = { Adhkar: undefined };
