import type { WidgetsRouteParams } from '../../presentation/screens/widgets/routeParams';
import type { RouteTable } from '../RouteTable';

export const WIDGETS_ROUTES: RouteTable<WidgetsRouteParams> = {
  Widgets: {
    path: 'widgets',
    getComponent: () => require('../../presentation/screens/widgets/WidgetsScreen').WidgetsScreen,
  },
};
