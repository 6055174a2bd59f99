import type { LocatedSettings } from '../../../core/settings/settingsSchema';

export function FastingCard(_props: { settings: LocatedSettings }): null {
  return null;
}
