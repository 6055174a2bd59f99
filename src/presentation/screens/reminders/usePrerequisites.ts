import { listPrayerReminders } from '../../../core/reminders/prayerReminderSchema';
import {
  listMissingPrerequisites,
  type Prerequisite,
  type PrerequisiteStatus,
} from '../../../core/reminders/prerequisites';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import type { Scheduler } from '../../../domain/services/Scheduler';
import { useDocument } from '../../hooks/useDocument';
import { useSettings } from '../../hooks/useSettings';
import { useSchedulerQuery } from './useSchedulerQuery';

function readStatus(scheduler: Scheduler): Promise<PrerequisiteStatus> {
  return scheduler.getPrerequisiteStatus();
}

interface Prerequisites {
  /** Empty until the system has reported it. */
  status: PrerequisiteStatus;
  /** Those that the chosen modes need, most important first. */
  missing: Prerequisite[];
}

export function usePrerequisites(): Prerequisites {
  const status = useSchedulerQuery(readStatus) ?? {};
  const reminders = listPrayerReminders(useDocument(reminderPreferencesDocument));
  return { status, missing: listMissingPrerequisites(status, reminders, useSettings()) };
}
