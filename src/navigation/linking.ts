import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '../presentation/routeParams';
import { STACK_ROUTES } from './routes/stackRoutes';
import { TAB_ROUTES } from './routes/tabRoutes';
import type { RouteDefinition } from './RouteTable';

function getPaths(routes: Record<string, RouteDefinition>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['bayn://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
  },
};
