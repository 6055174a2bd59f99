import type { RamadanRouteParams } from '../../presentation/screens/ramadan/routeParams';
import type { RouteTable } from '../RouteTable';

export const RAMADAN_ROUTES: RouteTable<RamadanRouteParams> = {
  Ramadan: {
    path: 'ramadan',
    getComponent: () => require('../../presentation/screens/ramadan/RamadanScreen').RamadanScreen,
  },
};
