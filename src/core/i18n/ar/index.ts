import type { en } from '../en';
import type { Translation } from '../Translation';
import { about } from './about';
import { adhkar } from './adhkar';
import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { habits } from './habits';
import { journal } from './journal';
import { location } from './location';
import { onboarding } from './onboarding';
import { pause } from './pause';
import { planner } from './planner';
import { privacy } from './privacy';
import { qibla } from './qibla';
import { quran } from './quran';
import { ramadan } from './ramadan';
import { reminders } from './reminders';
import { settings } from './settings';
import { support } from './support';
import { tasbih } from './tasbih';
import { today } from './today';
import { widgets } from './widgets';
import { zakat } from './zakat';

export const ar: Translation<typeof en> = {
  about,
  adhkar,
  backup,
  calendar,
  common,
  habits,
  journal,
  location,
  onboarding,
  pause,
  planner,
  privacy,
  qibla,
  quran,
  ramadan,
  reminders,
  settings,
  support,
  tasbih,
  today,
  widgets,
  zakat,
};
