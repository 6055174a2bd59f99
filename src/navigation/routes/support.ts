import type { SupportRouteParams } from '../../presentation/screens/support/routeParams';
import type { RouteTable } from '../RouteTable';

export const SUPPORT_ROUTES: RouteTable<SupportRouteParams> = {
  Support: {
    path: 'support',
    getComponent: () => require('../../presentation/screens/support/SupportScreen').SupportScreen,
  },
};
