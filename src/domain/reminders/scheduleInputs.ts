import { pausePeriodCollection } from '../../data/collections/pause';
import * as ramadanCollections from '../../data/collections/ramadan';
import * as reminderCollections from '../../data/collections/reminders';
import { settingsDocument } from '../../data/collections/settings';
import type { AnyCollection } from '../../data/storage/Collection';

/** The collections that `rescheduleReminders` reads. */
export const SCHEDULE_INPUT_COLLECTIONS: AnyCollection[] = [
  settingsDocument,
  pausePeriodCollection,
  ...Object.values(reminderCollections),
  ...Object.values<AnyCollection>(ramadanCollections),
];
