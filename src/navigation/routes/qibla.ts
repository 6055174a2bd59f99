import type { QiblaRouteParams } from '../../presentation/screens/qibla/routeParams';
import type { RouteTable } from '../RouteTable';

export const QIBLA_ROUTES: RouteTable<QiblaRouteParams> = {
  Qibla: {
    path: 'qibla',
    getComponent: () => require('../../presentation/screens/qibla/QiblaScreen').QiblaScreen,
    // The sensors' axes are fixed to the device and do not rotate with the interface.
    options: { orientation: 'portrait_up' },
  },
};
