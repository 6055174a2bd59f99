export type WidgetsRouteParams = { Widgets: undefined };
