import type { WidgetsRouteParams } from '../../presentation/screens/widgets/routeParams';
import type { RouteTable } from '../RouteTable';

export const WIDGETS_ROUTES: RouteTable<WidgetsRouteParams> = {};
