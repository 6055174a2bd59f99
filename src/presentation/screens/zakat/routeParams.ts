export type ZakatRouteParams = { Zakat: undefined };
