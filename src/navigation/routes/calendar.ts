import type { CalendarRouteParams } from '../../presentation/screens/calendar/routeParams';
import type { RouteTable } from '../RouteTable';

export const CALENDAR_ROUTES: RouteTable<CalendarRouteParams> = {
  Calendar: {
    path: 'calendar',
    getComponent: () =>
      require('../../presentation/screens/calendar/CalendarScreen').CalendarScreen,
  },
};
