export type SettingsRouteParams = { Settings: undefined; Location: undefined };
