import type { AboutRouteParams } from '../../presentation/screens/about/routeParams';
import type { RouteTable } from '../RouteTable';

export const ABOUT_ROUTES: RouteTable<AboutRouteParams> = {
  About: {
    path: 'about',
    getComponent: () => require('../../presentation/screens/about/AboutScreen').AboutScreen,
  },
};
