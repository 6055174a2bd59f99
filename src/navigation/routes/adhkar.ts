import type { AdhkarRouteParams } from '../../presentation/screens/adhkar/routeParams';
import type { RouteTable } from '../RouteTable';

export const ADHKAR_ROUTES: RouteTable<AdhkarRouteParams> = {
  Adhkar: {
    path: 'adhkar',
    getComponent: () => require('../../presentation/screens/adhkar/AdhkarScreen').AdhkarScreen,
  },
};
