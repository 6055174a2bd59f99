import type { TasbihRouteParams } from '../../presentation/screens/tasbih/routeParams';
import type { RouteTable } from '../RouteTable';

export const TASBIH_ROUTES: RouteTable<TasbihRouteParams> = {
  Tasbih: {
    path: 'tasbih',
    getComponent: () => require('../../presentation/screens/tasbih/TasbihScreen').TasbihScreen,
  },
};
