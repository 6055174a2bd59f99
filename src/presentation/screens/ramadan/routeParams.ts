export type RamadanRouteParams = { Ramadan: undefined };
