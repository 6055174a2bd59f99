import type { LocatedSettings } from '../../../core/settings/settingsSchema';

export function TodayTasks(_props: { settings: LocatedSettings }): null {
  return null;
}
