import type { TabParams } from '../../presentation/routeParams';
import type { RouteTable } from '../RouteTable';

export const TAB_ROUTES: RouteTable<TabParams> = {
  Today: {
    path: '',
    getComponent: () => require('../../presentation/screens/today/TodayScreen').TodayScreen,
  },
  Planner: {
    path: 'planner',
    getComponent: () => require('../../presentation/screens/planner/PlannerScreen').PlannerScreen,
  },
  Habits: {
    path: 'habits',
    getComponent: () => require('../../presentation/screens/habits/HabitsScreen').HabitsScreen,
  },
  Quran: {
    path: 'quran',
    getComponent: () => require('../../presentation/screens/quran/QuranScreen').QuranScreen,
  },
  More: {
    path: 'more',
    getComponent: () => require('../../presentation/screens/more/MoreScreen').MoreScreen,
  },
};
