import type { AnyCollection } from '../storage/Collection';
import * as adhkar from './adhkar';
import * as backup from './backup';
import * as habits from './habits';
import * as journal from './journal';
import * as pause from './pause';
import * as planner from './planner';
import * as quran from './quran';
import * as ramadan from './ramadan';
import * as reminders from './reminders';
import * as settings from './settings';
import * as tasbih from './tasbih';
import * as today from './today';
import * as zakat from './zakat';

/** Every export of the files in this directory. Start-up, backup and erase iterate over it. */
export const ALL_COLLECTIONS: readonly AnyCollection[] = Object.values({
  ...adhkar,
  ...backup,
  ...habits,
  ...journal,
  ...pause,
  ...planner,
  ...quran,
  ...ramadan,
  ...reminders,
  ...settings,
  ...tasbih,
  ...today,
  ...zakat,
});
