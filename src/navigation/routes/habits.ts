import type { HabitsRouteParams } from '../../presentation/screens/habits/routeParams';
import type { RouteTable } from '../RouteTable';

export const HABITS_ROUTES: RouteTable<HabitsRouteParams> = {
  WeeklyReflection: {
    path: 'reflection',
    getComponent: () =>
      require('../../presentation/screens/habits/WeeklyReflectionScreen').WeeklyReflectionScreen,
  },
};
