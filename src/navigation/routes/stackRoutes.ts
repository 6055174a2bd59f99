import type { StackParams } from '../../presentation/routeParams';
import type { RouteTable } from '../RouteTable';
import { ABOUT_ROUTES } from './about';
import { ADHKAR_ROUTES } from './adhkar';
import { BACKUP_ROUTES } from './backup';
import { CALENDAR_ROUTES } from './calendar';
import { HABITS_ROUTES } from './habits';
import { JOURNAL_ROUTES } from './journal';
import { PLANNER_ROUTES } from './planner';
import { PRIVACY_ROUTES } from './privacy';
import { QIBLA_ROUTES } from './qibla';
import { QURAN_ROUTES } from './quran';
import { RAMADAN_ROUTES } from './ramadan';
import { REMINDERS_ROUTES } from './reminders';
import { SETTINGS_ROUTES } from './settings';
import { SUPPORT_ROUTES } from './support';
import { TASBIH_ROUTES } from './tasbih';
import { WIDGETS_ROUTES } from './widgets';
import { ZAKAT_ROUTES } from './zakat';

export const STACK_ROUTES: RouteTable<StackParams> = {
  ...ABOUT_ROUTES,
  ...ADHKAR_ROUTES,
  ...BACKUP_ROUTES,
  ...CALENDAR_ROUTES,
  ...HABITS_ROUTES,
  ...JOURNAL_ROUTES,
  ...PLANNER_ROUTES,
  ...PRIVACY_ROUTES,
  ...QIBLA_ROUTES,
  ...QURAN_ROUTES,
  ...RAMADAN_ROUTES,
  ...REMINDERS_ROUTES,
  ...SETTINGS_ROUTES,
  ...SUPPORT_ROUTES,
  ...TASBIH_ROUTES,
  ...WIDGETS_ROUTES,
  ...ZAKAT_ROUTES,
};
