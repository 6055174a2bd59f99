import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AboutRouteParams } from './screens/about/routeParams';
import type { AdhkarRouteParams } from './screens/adhkar/routeParams';
import type { CalendarRouteParams } from './screens/calendar/routeParams';
import type { HabitsRouteParams } from './screens/habits/routeParams';
import type { JournalRouteParams } from './screens/journal/routeParams';
import type { PlannerRouteParams } from './screens/planner/routeParams';
import type { QiblaRouteParams } from './screens/qibla/routeParams';
import type { QuranRouteParams } from './screens/quran/routeParams';
import type { RamadanRouteParams } from './screens/ramadan/routeParams';
import type { RemindersRouteParams } from './screens/reminders/routeParams';
import type { SettingsRouteParams } from './screens/settings/routeParams';
import type { TasbihRouteParams } from './screens/tasbih/routeParams';
import type { ZakatRouteParams } from './screens/zakat/routeParams';

export type TabParams = {
  Today: undefined;
  /** `date` opens the planner at that `IsoDate`. */
  Planner: { date?: string } | undefined;
  Habits: undefined;
  Quran: undefined;
  More: undefined;
};

export type StackParams = AboutRouteParams &
  AdhkarRouteParams &
  CalendarRouteParams &
  HabitsRouteParams &
  JournalRouteParams &
  PlannerRouteParams &
  QiblaRouteParams &
  QuranRouteParams &
  RamadanRouteParams &
  RemindersRouteParams &
  SettingsRouteParams &
  TasbihRouteParams &
  ZakatRouteParams;

export type RootStackParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

declare global {
  namespace ReactNavigation {
    // Declaration merging types every useNavigation() call.
    interface RootParamList extends RootStackParams {}
  }
}
