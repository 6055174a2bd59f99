import type { PlannerRouteParams } from '../../presentation/screens/planner/routeParams';
import type { RouteTable } from '../RouteTable';

export const PLANNER_ROUTES: RouteTable<PlannerRouteParams> = {
  RecurringTasks: {
    path: 'recurring-tasks',
    getComponent: () =>
      require('../../presentation/screens/planner/RecurringTasksScreen').RecurringTasksScreen,
  },
};
