import type { PlannerRouteParams } from '../../presentation/screens/planner/routeParams';
import type { RouteTable } from '../RouteTable';

export const PLANNER_ROUTES: RouteTable<PlannerRouteParams> = {};
