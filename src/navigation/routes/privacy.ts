import type { PrivacyRouteParams } from '../../presentation/screens/privacy/routeParams';
import type { RouteTable } from '../RouteTable';

export const PRIVACY_ROUTES: RouteTable<PrivacyRouteParams> = {
  Privacy: {
    path: 'privacy',
    getComponent: () => require('../../presentation/screens/privacy/PrivacyScreen').PrivacyScreen,
  },
};
