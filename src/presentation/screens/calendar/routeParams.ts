export type CalendarRouteParams = { Calendar: undefined };
