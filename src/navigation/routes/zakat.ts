import type { ZakatRouteParams } from '../../presentation/screens/zakat/routeParams';
import type { RouteTable } from '../RouteTable';

export const ZAKAT_ROUTES: RouteTable<ZakatRouteParams> = {
  Zakat: {
    path: 'zakat',
    getComponent: () => require('../../presentation/screens/zakat/ZakatScreen').ZakatScreen,
  },
};
