import type { RemindersRouteParams } from '../../presentation/screens/reminders/routeParams';
import type { RouteTable } from '../RouteTable';

export const REMINDERS_ROUTES: RouteTable<RemindersRouteParams> = {};
