import { about } from './about';
import { adhkar } from './adhkar';
import { calendar } from './calendar';
import { common } from './common';
import { habits } from './habits';
import { journal } from './journal';
import { location } from './location';
import { onboarding } from './onboarding';
import { pause } from './pause';
import { planner } from './planner';
import { qibla } from './qibla';
import { quran } from './quran';
import { ramadan } from './ramadan';
import { reminders } from './reminders';
import { settings } from './settings';
import { tasbih } from './tasbih';
import { today } from './today';
import { zakat } from './zakat';

export const en = {
  about,
  adhkar,
  calendar,
  common,
  habits,
  journal,
  location,
  onboarding,
  pause,
  planner,
  qibla,
  quran,
  ramadan,
  reminders,
  settings,
  tasbih,
  today,
  zakat,
};
