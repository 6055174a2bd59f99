import type { SupportRouteParams } from '../../presentation/screens/support/routeParams';
import type { RouteTable } from '../RouteTable';

export const SUPPORT_ROUTES: RouteTable<SupportRouteParams> = {};
