import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AboutRouteParams } from './screens/about/routeParams';
import type { AdhkarRouteParams } from './screens/adhkar/routeParams';
import type { BackupRouteParams } from './screens/backup/routeParams';
import type { CalendarRouteParams } from './screens/calendar/routeParams';
import type { HabitsRouteParams } from './screens/habits/routeParams';
import type { JournalRouteParams } from './screens/journal/routeParams';
import type { PlannerRouteParams } from './screens/planner/routeParams';
import type { PrivacyRouteParams } from './screens/privacy/routeParams';
import type { QiblaRouteParams } from './screens/qibla/routeParams';
import type { QuranRouteParams } from './screens/quran/routeParams';
import type { RamadanRouteParams } from './screens/ramadan/routeParams';
import type { RemindersRouteParams } from './screens/reminders/routeParams';
import type { SettingsRouteParams } from './screens/settings/routeParams';
import type { SupportRouteParams } from './screens/support/routeParams';
import type { TasbihRouteParams } from './screens/tasbih/routeParams';
import type { WidgetsRouteParams } from './screens/widgets/routeParams';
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
  BackupRouteParams &
  CalendarRouteParams &
  HabitsRouteParams &
  JournalRouteParams &
  PlannerRouteParams &
  PrivacyRouteParams &
  QiblaRouteParams &
  QuranRouteParams &
  RamadanRouteParams &
  RemindersRouteParams &
  SettingsRouteParams &
  SupportRouteParams &
  TasbihRouteParams &
  WidgetsRouteParams &
  ZakatRouteParams;

export type RootStackParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

declare global {
  namespace ReactNavigation {
    // Declaration merging types every useNavigation() call.
    interface RootParamList extends RootStackParams {}
  }
}
