import type { LocatedSettings } from '../../../core/settings/settingsSchema';

export function EventMention(_props: { settings: LocatedSettings }): null {
  return null;
}
