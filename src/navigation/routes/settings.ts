import type { SettingsRouteParams } from '../../presentation/screens/settings/routeParams';
import type { RouteTable } from '../RouteTable';

export const SETTINGS_ROUTES: RouteTable<SettingsRouteParams> = {
  Settings: {
    path: 'settings',
    getComponent: () =>
      require('../../presentation/screens/settings/SettingsScreen').SettingsScreen,
  },
  Location: {
    path: 'location',
    getComponent: () =>
      require('../../presentation/screens/location/LocationScreen').LocationScreen,
  },
};
