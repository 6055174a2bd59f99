import type { LocatedSettings } from '../../../core/settings/settingsSchema';

export function AdhkarLink(_props: { settings: LocatedSettings }): null {
  return null;
}
