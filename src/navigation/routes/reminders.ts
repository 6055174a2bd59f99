import type { RemindersRouteParams } from '../../presentation/screens/reminders/routeParams';
import type { RouteTable } from '../RouteTable';

export const REMINDERS_ROUTES: RouteTable<RemindersRouteParams> = {
  Reminders: {
    path: 'reminders',
    getComponent: () =>
      require('../../presentation/screens/reminders/RemindersScreen').RemindersScreen,
  },
  ReminderStatus: {
    path: 'reminders/status',
    getComponent: () =>
      require('../../presentation/screens/reminders/ReminderStatusScreen').ReminderStatusScreen,
  },
};
